import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SupportLink } from '@/feedback'

/** Keeps the helplines within reach while no message can be sent. */
export function HelpLink(): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.link}>
      <SupportLink label={t`Need support now?`} size="small" />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  link: { alignItems: 'center', marginVertical: -theme.space.xs },
}))
