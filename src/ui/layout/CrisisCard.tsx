import { useLingui } from '@lingui/react/macro'
import { getLocales } from 'expo-localization'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useServices } from '@/services'
import { getHelpline, HELPLINE_DIRECTORY_URL } from '@domain/safety'
import { Button } from '../controls/Button'
import { useAnnouncement } from '../feedback/useAnnouncement'
import { Icon } from '../text/Icon'
import { Text } from '../text/Text'
import { Card } from './Card'
import { Notice } from './Notice'

/** The fixed supportive message, with the helpline of the device's region. */
export function CrisisCard(): ReactElement {
  const { t } = useLingui()
  const { links } = useServices()
  const regionCode = getLocales()[0].regionCode ?? ''
  const helpline = getHelpline(regionCode)
  const displayNumber = helpline?.displayNumber ?? ''
  const [failedAddress, setFailedAddress] = useState<string | null>(null)
  const title = t`You deserve a real person right now`
  useAnnouncement(title)

  function openLink(url: string, address: string): void {
    links.openUrl(url).catch(() => setFailedAddress(address))
  }

  return (
    <Card style={styles.card}>
      <View style={styles.source}>
        <Icon name="life-buoy" size={20} color="accent" />
        <Text
          variant="labelMd"
          color="accent"
          style={styles.sourceText}
        >{t`From Heartwood, not your mentor`}</Text>
      </View>
      <Text variant="titleLg" isHeading>
        {title}
      </Text>
      <Text>{t`We’re glad you said it. You don’t have to carry this alone. A trained listener can talk with you for free, at any hour.`}</Text>
      <View style={styles.actions}>
        {helpline && (
          <Button
            icon="phone"
            label={
              helpline.canText
                ? t`Call or text ${displayNumber} (${regionCode})`
                : t`Call ${displayNumber} (${regionCode})`
            }
            onPress={() => openLink(`tel:${helpline.phoneNumber}`, helpline.displayNumber)}
          />
        )}
        <Button
          variant={helpline ? 'outline' : 'primary'}
          icon="globe"
          label={t`Find a helpline near you`}
          onPress={() => openLink(HELPLINE_DIRECTORY_URL, HELPLINE_DIRECTORY_URL)}
        />
      </View>
      {failedAddress && (
        <Notice
          kind="error"
          message={t`That didn’t open here. You can reach ${failedAddress} from any phone.`}
        />
      )}
      <Text
        variant="bodySm"
        color="secondary"
      >{t`If you are in danger now, call your local emergency number.`}</Text>
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.sm, paddingVertical: theme.space.lg },
  source: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  sourceText: { flex: 1 },
  actions: { gap: theme.space.xs, paddingVertical: theme.space.xxs },
}))
