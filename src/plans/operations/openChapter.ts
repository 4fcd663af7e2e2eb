import { dispatch, readLocal, type Session } from '@/session'
import { type ChapterAllowance, getChapterAllowance } from '@domain/access'

export function readChapterAllowance(session: Session): Promise<ChapterAllowance> {
  return readLocal(session, ({ records, date, moment }) =>
    getChapterAllowance(records, date, moment),
  )
}

/** A date's second chapter depends on paid access, so it rejects with `offline` without a server. */
export async function openChapter(session: Session, chapterId: string): Promise<void> {
  if ((await readChapterAllowance(session)).isSecondChapter) await session.sync.synchronize()
  await dispatch(session, async ({ records, date, moment }) => {
    const { allowanceDate } = await getChapterAllowance(records, date, moment)
    return [{ type: 'openChapter', payload: { chapterId, date, allowanceDate } }]
  })
}
