import type { LocalReader } from '@/session'
import type { DeepLink } from '@domain/links'
import { getTaskState } from '@domain/plans'
import { getDay, getUser } from '@domain/records'

async function isTaskVisible({ records, date }: LocalReader, taskId: string): Promise<boolean> {
  const task = await records.find('task', taskId)
  if (!task) return false
  const state = getTaskState(task, date)
  // A sealed day hides unfinished tasks.
  return state === 'done' || (state !== 'hidden' && !(await getDay(records, date)).sealed)
}

/** Returns `link`, or a link to Today when its destination is unknown or hidden. */
export async function resolveDeepLink(reader: LocalReader, link: DeepLink): Promise<DeepLink> {
  if (link.type === 'task' && (await isTaskVisible(reader, link.taskId))) return link
  if (link.type === 'chat' && (await getUser(reader.records)).aiRepliesEnabled) return link
  return { type: 'today' }
}
