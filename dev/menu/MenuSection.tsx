import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SectionHeading } from '@/ui'

interface MenuSectionProps {
  title: string
  children: ReactNode
}

export function MenuSection({ title, children }: MenuSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} size="large" />
      {children}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space.sm, paddingBottom: theme.space.xl },
}))
