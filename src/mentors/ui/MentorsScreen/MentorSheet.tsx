import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useErrorToast } from '@/feedback'
import { useSession, useUser } from '@/session'
import { Button, playHaptic, Sheet, showToast, Text } from '@/ui'
import type { Mentor, MentorTier } from '@domain/mentors'
import type { Progress } from '@domain/records'
import { chooseMentor } from '../../operations/chooseMentor'
import { MentorProfile } from '../MentorProfile'
import { UnlockProgress } from './UnlockProgress'

interface MentorSheetProps {
  /** The sheet is open while this is set. */
  mentor: Mentor | null
  progress: Progress
  onClose: () => void
}

export function MentorSheet({ mentor, progress, onClose }: MentorSheetProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const { activeMentorId } = useUser()
  const choice = useMutation({
    mutationFn: ({ id }: Mentor) => chooseMentor(session, id),
    onMutate: onClose,
    onSuccess(_result, { displayName }) {
      playHaptic('success')
      showToast({ message: t`${displayName} is your mentor now.` })
    },
    onError: useErrorToast(),
  })
  if (!mentor) return <Sheet isOpen={false} onClose={onClose} />

  const { id: mentorId, shortName } = mentor
  const isLocked = !progress.unlockedMentorIds.includes(mentorId)
  const isActive = mentorId === activeMentorId
  const captions: Record<MentorTier, string> = {
    starter: t`Starter · AI interpretation`,
    advanced: t`Advanced · AI interpretation`,
    sage: t`Sage · AI interpretation`,
  }

  function openChat(): void {
    onClose()
    navigation.navigate('Chat', { mentorId })
  }

  const unlockedActions = (
    <>
      {!isActive && (
        <Button label={t`Make ${shortName} my mentor`} onPress={() => choice.mutate(mentor)} />
      )}
      <Button
        variant={isActive ? 'primary' : 'text'}
        label={t`Chat with ${shortName}`}
        onPress={openChat}
      />
    </>
  )

  return (
    <Sheet
      isOpen
      onClose={onClose}
      actions={
        isLocked ? <Button variant="outline" label={t`Close`} onPress={onClose} /> : unlockedActions
      }
    >
      <MentorProfile mentor={mentor} caption={captions[mentor.tier]} isLocked={isLocked}>
        <Text color="secondary" align="center">
          {mentor.description}
        </Text>
      </MentorProfile>
      {isLocked && <UnlockProgress rule={mentor.unlockRule} progress={progress} />}
    </Sheet>
  )
}
