import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, CrisisCard, Sheet, TextLink } from '@/ui'

/** Keeps the helplines within reach while no message can be sent. */
export function HelpLink(): ReactElement {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <View style={styles.link}>
      <TextLink
        label={t`Need support now?`}
        size="small"
        leadingIcon="life-buoy"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        actions={<Button variant="text" label={t`Close`} onPress={closeSheet} />}
      >
        <CrisisCard />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  link: { alignItems: 'center', marginVertical: -theme.space.xs },
}))
