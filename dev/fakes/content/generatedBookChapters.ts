import type { TaskContent } from '@domain/plans'

type TaskText = Omit<TaskContent, 'kind' | 'stat'>

export interface GeneratedBookChapter {
  title: string
  reflect: TaskText
  do: TaskText
}

/** The outline of every indexed book. The tasks follow the server's rotation of stats. */
export const GENERATED_BOOK_CHAPTERS: GeneratedBookChapter[] = [
  {
    title: 'Where You Stand',
    reflect: {
      title: 'Name what brought you here',
      instruction:
        'Think of the moment you decided something should change. Where were you, and what had just happened?',
      shortInstruction: 'Write one line about what you want to change.',
      why: 'A clear reason outlasts a good mood.',
      stem: 'What I most want to change is',
    },
    do: {
      title: 'Clear a place to begin',
      instruction:
        'Choose one spot near you and clear enough of it for two open hands. Leave one useful thing there.',
      shortInstruction: 'Move one thing out of your way.',
      why: 'Starting is easier when the space is ready.',
      checklist: ['Choose a spot near you', 'Clear it', 'Leave one useful thing there'],
    },
  },
  {
    title: 'What Matters Most',
    reflect: {
      title: 'Recall an hour well spent',
      instruction:
        'Find one hour from the past month that you would gladly live again. Write what made it good.',
      shortInstruction: 'Name one recent hour that felt right.',
      why: 'Your best hours show what you value.',
      stem: 'The hour I would live again was',
    },
    do: {
      title: 'Give it the first ten minutes',
      instruction:
        'Pick the thing that matters and keeps being postponed. Give it ten minutes before anything easier.',
      shortInstruction: 'Give it two minutes now.',
      why: 'What comes first is what gets done.',
      checklist: ['Pick the postponed thing', 'Set a ten-minute timer', 'Stop when it rings'],
    },
  },
  {
    title: 'The Stories We Tell',
    reflect: {
      title: 'Question one old belief',
      instruction:
        'Write something you often say you are bad at. Then write one time when it was not true.',
      shortInstruction: 'Name one exception to something you believe about yourself.',
      why: 'One exception loosens a rule.',
      stem: 'I tell myself that',
    },
    do: {
      title: 'Ask what someone sees in you',
      instruction: 'Ask someone you trust what they think you do well. Thank them without arguing.',
      shortInstruction: 'Send the question in a message.',
      why: 'Others see what you have stopped noticing.',
      checklist: ['Choose someone you trust', 'Ask the question', 'Say only thank you'],
    },
  },
  {
    title: 'When It Gets Hard',
    reflect: {
      title: 'Plan for the bad day',
      instruction:
        'Picture the day when you will want to give up. Decide now what the least you will do is.',
      shortInstruction: 'Write your smallest version for a bad day.',
      why: 'A plan made calmly holds under strain.',
      stem: 'On a bad day I will still',
    },
    do: {
      title: 'Walk a problem around',
      instruction:
        'Take one stuck problem on a five-minute walk, indoors or out. Carry nothing else.',
      shortInstruction: 'Stand up and move for two minutes.',
      why: 'Thoughts move when the body does.',
      checklist: ['Name the problem', 'Walk for five minutes', 'Note one next step'],
    },
  },
  {
    title: 'Making It Last',
    reflect: {
      title: 'Choose the one thing to keep',
      instruction:
        'Look back over the past few days. Which small act would you miss if you stopped?',
      shortInstruction: 'Name one act worth repeating.',
      why: 'One kept change beats five admired ones.',
      stem: 'The thing I want to keep doing is',
    },
    do: {
      title: 'Leave yourself a cue',
      instruction:
        'Put an object that stands for your change where you will see it first tomorrow.',
      shortInstruction: 'Write one word and leave it in sight.',
      why: 'What you see, you remember.',
      checklist: ['Choose an object', 'Put it in tomorrow’s path'],
    },
  },
]
