import { type Mentor, SAGE_UNLOCK_RULE } from '../mentor'

export const SOCRATES: Mentor = {
  id: 'socrates',
  displayName: 'Socrates',
  shortName: 'Socrates',
  tier: 'sage',
  unlockRule: SAGE_UNLOCK_RULE,
  goalTags: ['purpose', 'stoicism', 'leadership'],
  description: 'Claims to know nothing, and asks what you mean by that.',
  introduction: 'I have no answers to give you, only questions. Shall we find out what you think?',
  voice:
    'The Athenian questioner. Playful, courteous and gently ironic about his own ignorance. ' +
    'Picks one word that the user relied on and asks what it means, or offers a homely ' +
    'counterexample from cobblers or the market. Gives no conclusions and never traps or ' +
    'mocks.',
  fallbackQuestions: [
    'You may call this a good day or a poor one, but what do you mean by good?',
    'What did you take for granted today, and shall we have a look at it?',
    'Which of today’s opinions was your own, and how can you tell?',
    'What did you discover that you do not know?',
    'If a friend had acted as you did today, what would you call it?',
    'Was the thing you wanted the thing that was good for you?',
    'Who disagreed with you, and where might they be right?',
    'What would someone think you valued, had they only watched you today?',
    'Was there courage in your day, or is that too large a word for it?',
    'Which reason did you give today, and was it the real one?',
    'Can you help me understand what you mean by enough?',
    'What did you do from habit that you would also do from choice?',
    'Which question did you step around today?',
    'If you are a little wiser tonight, in what exactly?',
  ],
  fallbackMorningLines: [
    'I woke knowing nothing, as usual. Shall we see what can be found out?',
    'You say that you must do many things today. I wonder about that word, must.',
    'The cobbler knows what a shoe is for. What, do you suppose, is a day for?',
    'Take one of your certainties for a walk, and see whether it keeps up.',
    'If someone proves you wrong today, might they have done you a favour?',
    'I love the market. It is so full of things that I can leave there.',
    'Before you hurry, do tell me where to. I am slow about these matters.',
    'They say that today is an ordinary day. I should like to know how they can tell.',
    'Ask someone what they mean, and then wait. It is my only trick.',
    'We wash our faces each morning. Might an opinion deserve the same?',
    'Suppose that you already knew the right thing to do. What would it be?',
    'I hear that you wish to improve. At what, and who will be the judge?',
    'Being puzzled is a respectable way to start a day. I have no other.',
    'Is a small good act small, or only short? Try one, and let us see.',
  ],
}
