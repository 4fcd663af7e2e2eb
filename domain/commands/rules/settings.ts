import { AppError } from '../../errors'
import { getProgress, getUser, type RecordSet } from '../../records'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'

async function assertUnlocked(records: RecordSet, mentorId: string): Promise<void> {
  const { unlockedMentorIds } = await getProgress(records)
  if (!unlockedMentorIds.includes(mentorId)) {
    throw new AppError('mentor-locked', 'The mentor is not in unlockedMentorIds')
  }
}

export async function updateSettings(
  { records }: CommandContext,
  settings: Payload<'updateSettings'>,
): Promise<void> {
  const user = await getUser(records)
  const updatedUser = { ...user, ...settings }
  if (updatedUser.aiRepliesEnabled && !updatedUser.aiConsent) {
    throw new AppError('consent-required', 'aiRepliesEnabled requires aiConsent')
  }
  if (settings.activeMentorId) await assertUnlocked(records, settings.activeMentorId)

  const hasSwitchedAi = updatedUser.aiRepliesEnabled !== user.aiRepliesEnabled
  records.put({ ...updatedUser, aiSettingVersion: user.aiSettingVersion + Number(hasSwitchedAi) })
}

/** Records that an unlock was celebrated, so that no device shows it again. */
export async function acknowledgeUnlock(
  { records }: CommandContext,
  { mentorId }: Payload<'acknowledgeUnlock'>,
): Promise<void> {
  const progress = await getProgress(records)
  const { unlockedMentorIds, celebratedMentorIds } = progress
  if (!unlockedMentorIds.includes(mentorId) || celebratedMentorIds.includes(mentorId)) return
  records.put({ ...progress, celebratedMentorIds: [...celebratedMentorIds, mentorId] })
}
