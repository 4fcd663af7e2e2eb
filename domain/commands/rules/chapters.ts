import { getAllowanceOnDate } from '../../access'
import { addDays, getEffectiveDate, getLaterDate } from '../../calendar'
import { AppError } from '../../errors'
import { getNextChapterId } from '../../plans'
import { type Chapter, getChapterId, getDay, getLibrary, type Plan } from '../../records'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { assertValidDate } from './dates'

const SECOND_CHAPTER_HISTORY_LENGTH = 7

async function putChapterDates(
  { records }: CommandContext,
  chapter: Chapter,
  dates: Pick<Chapter, 'openedOn' | 'releaseDate'>,
): Promise<void> {
  records.put({ ...chapter, ...dates })
  for (const task of await records.findMany('task', chapter.taskIds)) {
    records.put({ ...task, releaseDate: dates.releaseDate })
  }
}

/** Uses the allowance of `openedOn` and releases the chapter's tasks from `releaseDate`. */
async function releaseChapter(
  context: CommandContext,
  chapter: Chapter,
  { openedOn, releaseDate }: { openedOn: string; releaseDate: string },
): Promise<void> {
  const { records } = context
  const plan = await records.get('plan', chapter.planId)
  const library = await getLibrary(records)
  if (!library.activePlanIds.includes(plan.id) || getNextChapterId(plan) !== chapter.id) {
    throw new AppError('chapter-locked', 'chapterId is not the next chapter of an active plan')
  }
  // Only a second chapter depends on paid access. It needs a connection, so `now` judges it.
  const allowance = await getAllowanceOnDate(records, openedOn, context.now)
  if (allowance.refusal) throw new AppError(allowance.refusal, `No allowance on ${openedOn}`)

  await putChapterDates(context, chapter, { openedOn, releaseDate })
  records.put({
    ...plan,
    openedChapterCount: chapter.order,
    unfinishedTaskIds: [...plan.unfinishedTaskIds, ...chapter.taskIds],
  })
  const day = await getDay(records, openedOn)
  records.put({ ...day, chapterIds: [...day.chapterIds, chapter.id] })
  records.put({
    ...library,
    lastChapterDate: getLaterDate(openedOn, library.lastChapterDate),
    secondChapterDates: allowance.isSecondChapter
      ? [...library.secondChapterDates, openedOn].slice(-SECOND_CHAPTER_HISTORY_LENGTH)
      : library.secondChapterDates,
  })
}

export async function openChapter(
  context: CommandContext,
  { chapterId, date, allowanceDate }: Payload<'openChapter'>,
): Promise<void> {
  const chapter = await context.records.get('chapter', chapterId)
  if (chapter.openedOn) return

  if (allowanceDate !== date && allowanceDate !== addDays(date, 1)) {
    throw new AppError('invalid-date', `allowanceDate ${allowanceDate} does not follow ${date}`)
  }
  await assertValidDate(context, date)
  await assertValidDate(context, allowanceDate)
  const day = await getDay(context.records, date)
  if (day.sealed) throw new AppError('day-sealed', `Date ${date} is sealed`)
  await releaseChapter(context, chapter, { openedOn: allowanceDate, releaseDate: date })
}

/** Makes a chapter the first of `date`, unless that date already has one. */
export async function scheduleChapter(
  context: CommandContext,
  chapterId: string,
  date: string,
): Promise<void> {
  const day = await getDay(context.records, date)
  if (day.chapterIds.length > 0) return
  const chapter = await context.records.get('chapter', chapterId)
  await releaseChapter(context, chapter, { openedOn: date, releaseDate: date })
}

/** Takes back a plan's chapter that is not yet released at `occurredAt`, with its allowance. */
export async function unscheduleChapter(context: CommandContext, plan: Plan): Promise<void> {
  const { records, occurredAt, timeZone } = context
  const chapter = await records.find('chapter', getChapterId(plan.book.id, plan.openedChapterCount))
  const date = getEffectiveDate(occurredAt, timeZone)
  if (!chapter?.releaseDate || chapter.releaseDate <= date) return
  if (!chapter.taskIds.every((id) => plan.unfinishedTaskIds.includes(id))) return

  await putChapterDates(context, chapter, { openedOn: null, releaseDate: null })
  records.put({
    ...plan,
    openedChapterCount: chapter.order - 1,
    unfinishedTaskIds: plan.unfinishedTaskIds.filter((id) => !chapter.taskIds.includes(id)),
  })
  const day = await getDay(records, chapter.openedOn ?? chapter.releaseDate)
  records.put({ ...day, chapterIds: day.chapterIds.filter((id) => id !== chapter.id) })
}
