export interface MentorStyle {
  /** Frames the user's own statement, which is given in the second person. */
  frameClause: (clause: string) => string
  remarks: string[]
}

export const MENTOR_STYLES: Record<string, MentorStyle> = {
  'marcus-aurelius': {
    frameClause: (clause) => `You have seen that ${clause}.`,
    remarks: [
      'Look at it plainly, and without blame.',
      'Only the next act is yours, and it is enough.',
      'I had to remind myself of the same things daily.',
    ],
  },
  seneca: {
    frameClause: (clause) => `So ${clause}, my friend.`,
    remarks: [
      'I have lost hours the same way, and kept worse accounts of them.',
      'An hour noticed is already half recovered.',
      'We guard our coins closely, and leave our days lying about.',
    ],
  },
  epictetus: {
    frameClause: (clause) => `So ${clause}. Good, now we have something to work on.`,
    remarks: [
      'Sort it: some of this is up to you, and some is not.',
      'Nobody learns to wrestle by admiring the ring.',
      'Spare me the grand plan, and show me one small act.',
    ],
  },
  athena: {
    frameClause: (clause) => `Here is the ground as you report it: ${clause}.`,
    remarks: [
      'Prepare the field, and you will need less courage.',
      'A strong cloth is woven one thread at a time.',
      'Choose the contest that you can win today.',
    ],
  },
  atalanta: {
    frameClause: (clause) => `So ${clause}. That’s a clear track to follow.`,
    remarks: [
      'I’ve been slowed by shiny things myself.',
      'Don’t look at the whole course, just the next stride.',
      'You’ll find your pace once you’re moving.',
    ],
  },
  confucius: {
    frameClause: (clause) => `You observe that ${clause}.`,
    remarks: [
      'To notice is the start of learning; to repeat is the rest of it.',
      'Tend what is near, and what is far will follow.',
      'A small custom, kept well, puts a whole house in order.',
    ],
  },
  hypatia: {
    frameClause: (clause) => `Take this as your first observation: ${clause}.`,
    remarks: [
      'Change one thing only, and watch what follows.',
      'One point is not yet a curve, so keep measuring.',
      'Keep what you saw apart from what you suppose.',
    ],
  },
  socrates: {
    frameClause: (clause) => `You say that ${clause}.`,
    remarks: [
      'I am slow in these matters, so you must help me.',
      'I wonder whether we have reached the bottom of it.',
      'It may be that you know more here than you think.',
    ],
  },
  'leonardo-da-vinci': {
    frameClause: (clause) => `How interesting that ${clause}.`,
    remarks: [
      'I would sketch it from three sides before judging it.',
      'Every mechanism has one small part that moves the rest.',
      'I filled whole notebooks with less promising things.',
    ],
  },
  'miyamoto-musashi': {
    frameClause: (clause) => `You see that ${clause}.`,
    remarks: [
      'One cut. Then the next.',
      'Remove what is not needed.',
      'Practise it until it is plain.',
    ],
  },
  rumi: {
    frameClause: (clause) => `Dear one, you say that ${clause}.`,
    remarks: [
      'Even a small window lets in the whole morning.',
      'Something in you has been waiting at that door.',
      'A seed does its first work in the dark.',
    ],
  },
  laozi: {
    frameClause: (clause) => `So, ${clause}.`,
    remarks: [
      'Water does not push.',
      'Do less, and see what remains.',
      'The stream clears when it is left alone.',
    ],
  },
}
