import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { formatDayAndMonth } from '@/intl'
import { useSession } from '@/session'
import { Card, IconButton, Text, TextLink } from '@/ui'
import { dismissFullAccessNotice, fullAccessNoticeQuery } from '../operations/fullAccessNotice'

/** Shows during the last days of full access, until it is dismissed. */
export function FullAccessNotice(): ReactNode {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const { data: endDate } = useQuery(fullAccessNoticeQuery(session))
  const { mutate: dismiss } = useMutation({
    mutationFn: () => dismissFullAccessNotice(session),
    onError: useErrorToast(),
  })
  if (!endDate) return null

  const date = formatDayAndMonth(endDate)
  return (
    <Card surface="sunken" style={styles.card}>
      <View style={styles.body}>
        <Text variant="labelMd">{t`Full access ends on ${date}`}</Text>
        <Text variant="bodySm" color="secondary">
          {t`You won’t be charged. Your books, a chapter a day, your streak and your Journal stay free.`}
        </Text>
        <TextLink
          label={t`See what Plus adds`}
          trailingIcon="arrow-right"
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      </View>
      <IconButton
        icon="x"
        iconSize={18}
        color="secondary"
        label={t`Hide this notice`}
        onPress={dismiss}
      />
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: theme.space.xxs,
    paddingRight: theme.space.xxs,
  },
  body: { flex: 1, alignItems: 'flex-start', paddingTop: theme.space.sm },
}))
