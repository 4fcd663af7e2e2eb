import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Screen, type ScreenProps } from '@/ui'
import { PaywallHeader } from './PaywallHeader'

export function PaywallLayout(props: Pick<ScreenProps, 'footer' | 'children'>): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen
      {...props}
      navigationBar={{ onClose: navigation.goBack }}
      header={<PaywallHeader />}
      headerSurface="inverse"
      contentStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md, paddingTop: theme.space.lg },
}))
