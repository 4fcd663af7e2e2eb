import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { AccountSettings, DeleteAccountRow } from '@/account'
import { AccessPanel, RestorePurchaseRow, useOpenUrl } from '@/billing'
import { ExportJournalButton } from '@/journal'
import { ReminderSettings } from '@/reminders'
import type { RouteProps } from '@/routes'
import { useServices } from '@/services'
import { Divider, Icon, ListRow, Screen, Text } from '@/ui'
import { MentorSettings } from './MentorSettings'
import { SettingsSection } from './SettingsSection'
import { ThemeSettings } from './ThemeSettings'

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useLingui()
  const { privacyUrl, termsUrl } = useServices().configuration
  const openUrl = useOpenUrl()
  const externalLinkIcon = <Icon name="arrow-up-right" size={20} color="secondary" />

  return (
    <Screen
      navigationBar={{ title: t`Settings`, onBack: navigation.goBack }}
      contentStyle={styles.content}
    >
      <AccessPanel />
      <SettingsSection title={t`Mentor`}>
        <MentorSettings />
      </SettingsSection>
      <SettingsSection title={t`Theme`}>
        <ThemeSettings />
      </SettingsSection>
      <ReminderSettings />
      <SettingsSection title={t`Account`}>
        <AccountSettings />
      </SettingsSection>
      <View>
        <ExportJournalButton variant="row" />
        <Divider />
        <RestorePurchaseRow />
        <Divider />
        <ListRow
          icon="file-text"
          title={t`Terms of use`}
          trailing={externalLinkIcon}
          onPress={() => openUrl(termsUrl)}
        />
        <Divider />
        <ListRow
          icon="shield"
          title={t`Privacy policy`}
          trailing={externalLinkIcon}
          onPress={() => openUrl(privacyUrl)}
        />
        <Divider />
        <ListRow
          icon="heart"
          title={t`Licences and credits`}
          onPress={() => navigation.navigate('Licences')}
        />
        <Divider />
        <DeleteAccountRow />
      </View>
      <Text variant="caption" color="secondary" align="center" style={styles.disclaimer}>
        {t`Heartwood is not affiliated with the authors or publishers of any book.`}
      </Text>
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.xl, paddingTop: theme.space.xs },
  disclaimer: { paddingHorizontal: theme.space.xxl },
}))
