import twelveRulesForLife from './books/12-rules-for-life.json'
import aGuideToTheGoodLife from './books/a-guide-to-the-good-life.json'
import asAManThinketh from './books/as-a-man-thinketh.json'
import atomicHabits from './books/atomic-habits.json'
import cantHurtMe from './books/cant-hurt-me.json'
import chatter from './books/chatter.json'
import crucialConversations from './books/crucial-conversations.json'
import daringGreatly from './books/daring-greatly.json'
import deepWork from './books/deep-work.json'
import designingYourLife from './books/designing-your-life.json'
import digitalMinimalism from './books/digital-minimalism.json'
import egoIsTheEnemy from './books/ego-is-the-enemy.json'
import essentialism from './books/essentialism.json'
import extremeOwnership from './books/extreme-ownership.json'
import flow from './books/flow.json'
import fourThousandWeeks from './books/four-thousand-weeks.json'
import gettingThingsDone from './books/getting-things-done.json'
import goodToGreat from './books/good-to-great.json'
import grit from './books/grit.json'
import howToMakeDiseaseDisappear from './books/how-to-make-disease-disappear.json'
import howToStopWorryingAndStartLiving from './books/how-to-stop-worrying-and-start-living.json'
import howToThinkLikeARomanEmperor from './books/how-to-think-like-a-roman-emperor.json'
import howToWinFriendsAndInfluencePeople from './books/how-to-win-friends-and-influence-people.json'
import howWillYouMeasureYourLife from './books/how-will-you-measure-your-life.json'
import ikigai from './books/ikigai.json'
import mansSearchForMeaning from './books/mans-search-for-meaning.json'
import meditations from './books/meditations.json'
import mindset from './books/mindset.json'
import neverSplitTheDifference from './books/never-split-the-difference.json'
import nonviolentCommunication from './books/nonviolent-communication.json'
import onTheShortnessOfLife from './books/on-the-shortness-of-life.json'
import originals from './books/originals.json'
import range from './books/range.json'
import richDadPoorDad from './books/rich-dad-poor-dad.json'
import showYourWork from './books/show-your-work.json'
import soGoodTheyCantIgnoreYou from './books/so-good-they-cant-ignore-you.json'
import startWithWhy from './books/start-with-why.json'
import stealLikeAnArtist from './books/steal-like-an-artist.json'
import switchBook from './books/switch.json'
import the4HourWorkweek from './books/the-4-hour-workweek.json'
import the7HabitsOfHighlyEffectivePeople from './books/the-7-habits-of-highly-effective-people.json'
import theArtistsWay from './books/the-artists-way.json'
import theCharismaMyth from './books/the-charisma-myth.json'
import theEffectiveExecutive from './books/the-effective-executive.json'
import theEnchiridion from './books/the-enchiridion.json'
import theObstacleIsTheWay from './books/the-obstacle-is-the-way.json'
import theOneThing from './books/the-one-thing.json'
import thePowerOfFullEngagement from './books/the-power-of-full-engagement.json'
import thePowerOfHabit from './books/the-power-of-habit.json'
import thePowerOfNow from './books/the-power-of-now.json'
import thePsychologyOfMoney from './books/the-psychology-of-money.json'
import theRichestManInBabylon from './books/the-richest-man-in-babylon.json'
import theSubtleArtOfNotGivingAFck from './books/the-subtle-art-of-not-giving-a-fck.json'
import theWarOfArt from './books/the-war-of-art.json'
import theWillpowerInstinct from './books/the-willpower-instinct.json'
import thinkAndGrowRich from './books/think-and-grow-rich.json'
import tinyHabits from './books/tiny-habits.json'
import whyWeSleep from './books/why-we-sleep.json'

/** Imported statically, so that the functions bundle includes them. */
export const BOOK_FILES: { id: string }[] = [
  twelveRulesForLife,
  aGuideToTheGoodLife,
  asAManThinketh,
  atomicHabits,
  cantHurtMe,
  chatter,
  crucialConversations,
  daringGreatly,
  deepWork,
  designingYourLife,
  digitalMinimalism,
  egoIsTheEnemy,
  essentialism,
  extremeOwnership,
  flow,
  fourThousandWeeks,
  gettingThingsDone,
  goodToGreat,
  grit,
  howToMakeDiseaseDisappear,
  howToStopWorryingAndStartLiving,
  howToThinkLikeARomanEmperor,
  howToWinFriendsAndInfluencePeople,
  howWillYouMeasureYourLife,
  ikigai,
  mansSearchForMeaning,
  meditations,
  mindset,
  neverSplitTheDifference,
  nonviolentCommunication,
  onTheShortnessOfLife,
  originals,
  range,
  richDadPoorDad,
  showYourWork,
  soGoodTheyCantIgnoreYou,
  startWithWhy,
  stealLikeAnArtist,
  switchBook,
  the4HourWorkweek,
  the7HabitsOfHighlyEffectivePeople,
  theArtistsWay,
  theCharismaMyth,
  theEffectiveExecutive,
  theEnchiridion,
  theObstacleIsTheWay,
  theOneThing,
  thePowerOfFullEngagement,
  thePowerOfHabit,
  thePowerOfNow,
  thePsychologyOfMoney,
  theRichestManInBabylon,
  theSubtleArtOfNotGivingAFck,
  theWarOfArt,
  theWillpowerInstinct,
  thinkAndGrowRich,
  tinyHabits,
  whyWeSleep,
]
