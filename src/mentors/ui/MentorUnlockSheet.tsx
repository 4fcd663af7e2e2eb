import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useErrorToast } from '@/feedback'
import { useSession, useUser } from '@/session'
import { Button, playHaptic, Sheet, Text, useAnnouncement } from '@/ui'
import { getMentor, type Mentor, MENTORS } from '@domain/mentors'
import { acknowledgeUnlock } from '../operations/acknowledgeUnlock'
import { chooseMentor } from '../operations/chooseMentor'
import { progressQuery } from '../operations/progressQuery'
import { MentorProfile } from './MentorProfile'
import { useLevelCondition } from './useLevelCondition'

function UnlockedMentor({ mentor }: { mentor: Mentor }): ReactElement {
  const { t } = useLingui()
  const condition = useLevelCondition(mentor.unlockRule)
  const { displayName } = mentor
  useAnnouncement(t`You unlocked ${displayName}`)
  useEffect(() => playHaptic('success'), [])

  return (
    <MentorProfile mentor={mentor} caption={t`${condition} · A new mentor`} isCelebrated>
      <Text variant="mentorMd" align="center">
        {mentor.introduction}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {t`An AI interpretation, not the real person.`}
      </Text>
    </MentorProfile>
  )
}

function CelebrationSheet({ mentor, isDue }: { mentor: Mentor; isDue: boolean }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { shortName } = mentor
  const activeName = getMentor(useUser().activeMentorId).shortName
  const choice = useMutation({
    mutationFn: ({ isChosen }: { isChosen: boolean }) =>
      isChosen ? chooseMentor(session, mentor.id) : acknowledgeUnlock(session, mentor.id),
    onError: useErrorToast(),
  })
  const keepMentor = (): void => choice.mutate({ isChosen: false })

  return (
    <Sheet
      // `isIdle` closes the sheet even when saving the choice fails.
      isOpen={isDue && choice.isIdle}
      onClose={keepMentor}
      actions={
        <>
          <Button
            label={t`Make ${shortName} my mentor`}
            onPress={() => choice.mutate({ isChosen: true })}
          />
          <Button variant="text" label={t`Stay with ${activeName}`} onPress={keepMentor} />
        </>
      }
    >
      <UnlockedMentor mentor={mentor} />
    </Sheet>
  )
}

/** Celebrates each unlock once, while the screen that renders it is focused. */
export function MentorUnlockSheet(): ReactNode {
  const isFocused = useIsFocused()
  const { aiRepliesEnabled } = useUser()
  const { data: progress } = useQuery(progressQuery(useSession()))
  if (!progress || !aiRepliesEnabled) return null

  const mentors = MENTORS.filter(({ id }) => progress.unlockedMentorIds.includes(id))
  const dueMentor = mentors.find(({ id }) => !progress.celebratedMentorIds.includes(id))
  // Each mentor has a sheet, so that one slides out before the next slides in.
  return mentors.map((mentor) => (
    <CelebrationSheet key={mentor.id} mentor={mentor} isDue={isFocused && mentor === dueMentor} />
  ))
}
