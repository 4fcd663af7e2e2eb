import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useSession } from '@/session'
import { Button, IconButton, ListRow, Sheet } from '@/ui'
import type { Mentor } from '@domain/mentors'

export function ChatInfoButton({ mentor }: { mentor: Mentor }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { aiProviderName } = useSession().services.configuration
  const [isOpen, setIsOpen] = useState(false)
  const { displayName, shortName } = mentor
  const closeSheet = (): void => setIsOpen(false)

  function openGallery(): void {
    closeSheet()
    navigation.navigate('Mentors', undefined, { pop: true })
  }

  return (
    <View style={styles.button}>
      <IconButton
        icon="info"
        color="secondary"
        label={t`About this chat`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t`${shortName} is an AI`}
        message={t`Replies are written in the manner of ${displayName}. They are not the real person’s words, or an endorsement.`}
        actions={
          <>
            <Button label={t`Got it`} onPress={closeSheet} />
            <Button variant="text" label={t`See all mentors`} onPress={openGallery} />
          </>
        }
      >
        <View>
          <ListRow
            icon="alert-circle"
            titleVariant="labelMd"
            title={t`It can be wrong`}
            description={t`It gives no medical, legal or financial advice. Tap the flag under a message to report it.`}
          />
          <ListRow
            icon="send"
            titleVariant="labelMd"
            title={t`What is sent`}
            description={t`Your messages, age, goals, answers and a few notes go to ${aiProviderName}.`}
          />
          <ListRow
            icon="life-buoy"
            titleVariant="labelMd"
            title={t`It is not a crisis service`}
            description={t`Nobody monitors this chat. If you are in danger, call your local emergency number.`}
          />
        </View>
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({ button: { marginRight: -theme.space.sm } }))
