import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice } from '@/feedback'
import { useSession } from '@/session'
import { Button, Card, Divider, EmptyState, Icon, Screen, Text } from '@/ui'
import { MAX_PRACTICE_COUNT } from '@domain/commands'
import { practicesQuery } from '../operations/listPractices'
import { PracticeRow } from './PracticeRow'

function EmptyManifest(): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const openToday = (): void => navigation.navigate('Tabs', { screen: 'Today' })
  return (
    <Screen
      isTab
      contentStyle={styles.header}
      footer={<Button label={t`Go to today’s tasks`} onPress={openToday} />}
    >
      <Text variant="displayMd" isHeading>{t`Manifest`}</Text>
      <OfflineNotice />
      <EmptyState
        icon="bookmark"
        title={t`Keep what works`}
        message={t`When a Do task is worth repeating, keep it here. There is room for five.`}
      />
    </Screen>
  )
}

export function ManifestScreen(): ReactElement {
  const { t } = useLingui()
  const { data: summaries } = useQuery(practicesQuery(useSession()))
  if (!summaries) return <Screen isTab />
  if (summaries.length === 0) return <EmptyManifest />

  const practiceCount = summaries.length
  const freeCount = MAX_PRACTICE_COUNT - practiceCount
  const doneCount = summaries.filter((summary) => summary.isDoneToday).length
  return (
    <Screen isTab>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text variant="displayMd" isHeading>{t`Manifest`}</Text>
          <Text variant="labelMd" color="secondary">
            {t`${practiceCount} of ${MAX_PRACTICE_COUNT}`}
          </Text>
        </View>
        <Text variant="bodySm" color="secondary">
          {doneCount === practiceCount
            ? t`Your daily practices. All done today.`
            : plural(doneCount, {
                0: 'Your daily practices.',
                other: 'Your daily practices. # done today.',
              })}
        </Text>
        <OfflineNotice />
      </View>
      {summaries.map((summary, index) => (
        <Fragment key={summary.practice.id}>
          {index > 0 && <Divider />}
          <PracticeRow summary={summary} />
        </Fragment>
      ))}
      {freeCount > 0 && (
        <Card surface="sunken" style={styles.hint}>
          <Icon name="bookmark" size={20} color="secondary" />
          <Text variant="bodySm" color="secondary" style={styles.hintText}>
            {plural(freeCount, {
              one: 'Room for one more Do task.',
              other: 'Room for # more Do tasks.',
            })}
          </Text>
        </Card>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.xs, paddingTop: theme.space.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.md,
  },
  hintText: { flex: 1 },
}))
