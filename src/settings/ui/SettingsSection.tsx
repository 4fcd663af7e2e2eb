import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SectionHeading } from '@/ui'

export function SettingsSection({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({ section: { gap: theme.space.xs } }))
