export const REFLECT_NOTES = [
  'I put things off when I cannot picture the first step. Once I can, it is usually ten minutes.',
  'Mornings go well when the evening before was quiet. I keep treating them as separate problems.',
  'I say yes quickly and resent it slowly. A pause would be kinder to everyone.',
  'The part I dread is nearly always shorter than the time I spend dreading it.',
  'I thought I lacked discipline. Looking at the week, I mostly lack sleep.',
  'I am more patient with strangers than with the people I like best. I did not enjoy writing that.',
  'What I miss is making things with my hands. It has been about a year.',
  'I compare my ordinary days with other people’s best ones, and then wonder why I feel behind.',
  'There is a version of this that takes five minutes. I keep choosing the one that takes an hour, and then not doing it.',
  'I was sure the answer was more time. Now I think it is fewer things.',
  'Walking home without headphones, I solved something that had been stuck for days.',
  'I want to be someone who rings back.\n\nIt is such a small thing, and I can name three people who are still waiting. I will start with the easiest one tonight.',
  'Honestly, I did not want to do this one. That probably means it was the right question.',
]

export const DO_NOTES = [
  'Done before breakfast. It took four minutes.',
  'Awkward for the first minute, then fine.',
  'I nearly skipped it, and did the small version instead. Still counts.',
  'Easier with the phone in the other room.',
  'Did it outside, in the rain, and came back in a better mood than I left in.',
  'I forgot until late afternoon. Tomorrow I will tie it to lunch.',
  'Surprised by how much difference one small change made to the rest of the day.',
  'Not sure it worked, but I noticed the urge before I acted on it. That is new.',
  'Someone noticed and asked what I was doing. We ended up talking for half an hour.',
  'Slow start. Once the timer was running I did not want to stop.',
  'This one is worth keeping.',
]

export const PRACTICE_NOTES = [
  'It is starting to feel odd when I do not do this.',
  'Rushed it today. Rushed is better than skipped.',
  'Moved it to straight after coffee, which works much better.',
  'First day that I did it without having to remember.',
  'Tired, so I kept it to two minutes.',
]

export const SEAL_NOTES = [
  'A quieter day than I expected. I want to begin tomorrow the same way.',
  'I kept one promise to myself today, and it changed the whole afternoon.',
  'Not my best day, but I showed up for it.',
  'I noticed the moment when I usually give up, and stayed five minutes longer.',
  'Tired in a good way. Shoes are by the door for the morning.',
  'Less scrolling, more daylight. I would like another day like this one.',
  'I was short with someone and went back to say so. It took a minute.',
  'Small things, done. That is all, and it feels like plenty.',
  'Tomorrow I want to do the hard thing first.',
]

export const CHAT_MESSAGES = [
  'I do well for a few days and then drift. How do I notice sooner?',
  'Some days the tasks feel too small to matter. Are they?',
  'How do I stop replaying a conversation that went badly?',
  'I have more energy in the morning, but I spend it on messages. Where would you start?',
  'What should I do with a day when nothing goes to plan?',
]

export const SHORT_ANSWER = 'Getting started in the morning without reaching for my phone'

/** Cycles through `texts`. */
export function selectText(texts: string[], index: number): string {
  return texts[index % texts.length] ?? ''
}
