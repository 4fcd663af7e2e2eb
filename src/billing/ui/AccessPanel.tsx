import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatDayAndMonth } from '@/intl'
import { useSession } from '@/session'
import { Icon, InversePanel, ProgressRing, Text } from '@/ui'
import { FULL_ACCESS_DAYS } from '@domain/access'
import { type Access, accessQuery } from '../operations/getAccess'
import { describeSubscription } from './describeSubscription'
import { useOpenUrl } from './useOpenUrl'

const RING_SIZE = 48
const PANEL_HEIGHT = 80

function AccessRing({ access }: { access: Access }): ReactElement {
  if (access.tier === 'fullAccess') {
    const { remainingDayCount } = access
    return (
      <ProgressRing size={RING_SIZE} progress={remainingDayCount / FULL_ACCESS_DAYS} isOnInverse>
        <Text aria-hidden variant="titleMd" color="onInverse" maxFontSizeMultiplier={1}>
          {remainingDayCount}
        </Text>
      </ProgressRing>
    )
  }
  const isPlus = access.tier === 'plus'
  return (
    <ProgressRing size={RING_SIZE} progress={Number(isPlus)} isOnInverse>
      <Icon name={isPlus ? 'check' : 'book-open'} size={20} color="onInverse" />
    </ProgressRing>
  )
}

/** The account's tier. It opens the Paywall, or for a subscriber the store's subscription page. */
export function AccessPanel(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const openUrl = useOpenUrl()
  const { data: access } = useQuery(accessQuery(session))
  if (!access) return <InversePanel hasContour={false} style={styles.panel} />

  function getLines(currentAccess: Access): [title: string, detail: string] {
    switch (currentAccess.tier) {
      case 'plus':
        return [t`Heartwood Plus`, describeSubscription(currentAccess)]
      case 'free':
        return [t`You’re on the free plan`, t`See what Plus adds`]
      case 'fullAccess': {
        const { remainingDayCount } = currentAccess
        const date = formatDayAndMonth(currentAccess.endDate)
        const title = plural(remainingDayCount, {
          one: '# day of full access left',
          other: '# days of full access left',
        })
        return [title, t`Until ${date}, then free or Plus`]
      }
    }
  }

  const [title, detail] = getLines(access)
  const isPlus = access.tier === 'plus'
  return (
    <InversePanel
      hasContour={false}
      role={isPlus ? 'link' : 'button'}
      accessibilityHint={isPlus ? t`Manage your subscription in the store` : undefined}
      style={styles.panel}
      onPress={() =>
        isPlus
          ? openUrl(session.services.configuration.subscriptionsUrl)
          : navigation.navigate('Paywall', { reason: 'settings' })
      }
    >
      <AccessRing access={access} />
      <View style={styles.text}>
        <Text variant="labelLg" color="onInverse">
          {title}
        </Text>
        <Text variant="bodySm" color="onInverseSecondary">
          {detail}
        </Text>
      </View>
      <Icon
        name={isPlus ? 'arrow-up-right' : 'chevron-right'}
        size={20}
        color="onInverseSecondary"
      />
    </InversePanel>
  )
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: PANEL_HEIGHT,
    paddingHorizontal: theme.space.md,
  },
  text: { flex: 1 },
}))
