import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useErrorToast } from '@/feedback'
import { AiConsentSheet } from '@/mentors'
import { useSession, useUser } from '@/session'
import { Divider, ListRow, Switch } from '@/ui'
import { getMentor } from '@domain/mentors'
import { setAiReplies } from '../operations/setAiReplies'

export function MentorSettings(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const { activeMentorId, aiConsent, aiRepliesEnabled } = useUser()
  const [isAskingConsent, setIsAskingConsent] = useState(false)
  const { mutate: saveAiReplies } = useMutation({
    mutationFn: (isEnabled: boolean) => setAiReplies(session, isEnabled),
    onError: useErrorToast(),
  })

  function changeAiReplies(isEnabled: boolean): void {
    if (isEnabled && !aiConsent) setIsAskingConsent(true)
    else saveAiReplies(isEnabled)
  }

  return (
    <View>
      <ListRow
        icon="message-circle"
        title={t`AI replies`}
        description={
          aiRepliesEnabled ? t`Replies, chat and the evening question` : t`No note is sent to AI`
        }
        trailing={
          <Switch label={t`AI replies`} isOn={aiRepliesEnabled} onChange={changeAiReplies} />
        }
      />
      {aiRepliesEnabled && (
        <>
          <Divider />
          <ListRow
            icon="award"
            title={t`Your mentor`}
            value={getMentor(activeMentorId).displayName}
            onPress={() => navigation.navigate('Mentors')}
          />
        </>
      )}
      <AiConsentSheet
        isOpen={isAskingConsent}
        purpose="replies"
        onAccept={() => setIsAskingConsent(false)}
        onClose={() => setIsAskingConsent(false)}
      />
    </View>
  )
}
