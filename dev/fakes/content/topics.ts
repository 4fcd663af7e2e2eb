export interface Topic {
  pattern: RegExp
  observations: string[]
  questions: string[]
  morningLine: string
  /** Answers a question about the topic in chat. */
  suggestion: string
  checklistItem: string | null
}

const TOPICS: Topic[] = [
  {
    pattern:
      /\b(phone|charger|scroll\w*|screens?|instagram|tiktok|youtube|feed|notifications?|tv)\b/i,
    observations: [
      'The screen wins because it is nearest, not because you are weak.',
      'The hand moves before you have decided anything, and now you have seen it move.',
    ],
    questions: [
      'What would you like your hand to find there instead?',
      'What are you hoping for in the moment before you reach for it?',
    ],
    morningLine: 'Let the first ten minutes be yours before the screen has any.',
    suggestion: 'Put it ten steps away, and leave something you like in its place.',
    checklistItem: 'Put your phone in another room first',
  },
  {
    pattern: /\b(sleep|slept|bed(time)?|tired|exhausted|late|rest)\b/i,
    observations: [
      'A tired evening follows whatever path was laid for it earlier.',
      'How a day ends decides much of how the next one starts.',
    ],
    questions: [
      'What could you set out earlier, while you still have the strength?',
      'What would tell you that the day is finished?',
    ],
    morningLine: 'Do one thing early today that your evening self will be glad of.',
    suggestion: 'Make the choice before you are tired, and leave the evening only the easy part.',
    checklistItem: 'Pick a time before you are tired',
  },
  {
    pattern: /\b(walk\w*|run|running|ran|stretch\w*|gym|exercise|outside|swim\w*|cycl\w*)\b/i,
    observations: [
      'The body often knows the way before the mood agrees to come.',
      'The hard part is the doorway, and the rest tends to carry itself.',
    ],
    questions: [
      'What felt different once you were moving?',
      'What would make the first step easier tomorrow?',
    ],
    morningLine: 'Move a little before you ask yourself whether you feel like it.',
    suggestion: 'Promise only the first two minutes, and let the rest be a choice.',
    checklistItem: 'Leave your shoes where you will see them',
  },
  {
    pattern: /\b(read|reads|reading|pages?|books?|writ(e|ing)|draw\w*|learn\w*|practi[sc]\w*)\b/i,
    observations: [
      'A single page looks like nothing, until you see a year of them.',
      'What you return to daily shapes you more than what you intend.',
    ],
    questions: [
      'Where in your day is there already room for it?',
      'How little would still count on a hard day?',
    ],
    morningLine: 'One page is enough today. Leave it open where you will pass it.',
    suggestion: 'Tie it to something you already do, and stop while you still want more.',
    checklistItem: 'Leave it open where you usually sit',
  },
  {
    pattern: /\b(worr\w*|anxious|afraid|fear\w*|stress\w*|angry|annoy\w*|nervous|upset)\b/i,
    observations: [
      'A feeling that has been named already takes up less room.',
      'There is what happened, and there is what you told yourself about it.',
    ],
    questions: ['Which part of it is yours to act on?', 'How large will this look in a month?'],
    morningLine: 'Meet only what actually arrives today. The rest can wait outside.',
    suggestion: 'Take one slow breath, then do the smallest part that is in your hands.',
    checklistItem: 'Take three slow breaths first',
  },
  {
    pattern: /\b(friends?|mum|mom|dad|sister|brother|family|listen\w*|conversation|talk\w*)\b/i,
    observations: [
      'Attention is the rarest thing that one person gives another.',
      'We are made, more than we think, in the company we keep.',
    ],
    questions: [
      'What would they be glad to hear from you?',
      'What did you notice about them that you usually miss?',
    ],
    morningLine: 'Give one person your whole attention today, if only for a minute.',
    suggestion: 'Ask one question, and wait for the whole answer.',
    checklistItem: 'Decide who this is for',
  },
  {
    pattern: /\b(mornings?|coffee|tea|kettle|breakfast|wak(e|ing)|woke)\b/i,
    observations: [
      'Something you already do each day can carry something new.',
      'The first minutes of a day set its pace.',
    ],
    questions: [
      'What could follow straight after it?',
      'What would make that moment easier to keep?',
    ],
    morningLine: 'Here is the morning you wrote about. Begin it the way you meant to.',
    suggestion: 'Keep the same moment each day, so that it does the remembering for you.',
    checklistItem: 'Tie it to your first drink of the day',
  },
]

const GENERAL_TOPIC: Topic = {
  pattern: /^/,
  observations: [
    'What has been put into words can be worked with.',
    'Small things, seen clearly, are where change begins.',
  ],
  questions: [
    'What is the smallest part of it that you could try tomorrow?',
    'What surprised you as you wrote it down?',
  ],
  morningLine: 'Yesterday you noticed it. Today, give it one small act.',
  suggestion: 'Choose a step so small that a bad day could not stop it.',
  checklistItem: null,
}

function findFirstTopic(text: string): Topic | undefined {
  return TOPICS.filter(({ pattern }) => pattern.test(text)).sort(
    (topic, otherTopic) => text.search(topic.pattern) - text.search(otherTopic.pattern),
  )[0]
}

/** Returns the topic that `texts` mention first. */
export function selectTopic(...texts: string[]): Topic {
  return findFirstTopic(texts.join('\n')) ?? GENERAL_TOPIC
}
