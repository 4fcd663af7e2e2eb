import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { StackNavigation } from '@/routes'
import { StreakCarePanel } from '@/streak'
import { Button, CrisisCard, Divider, Screen, Text } from '@/ui'
import { sumPoints } from '@domain/progress'
import type { SealSummary } from '../../operations/getSealSummary'
import { EarnedPoints } from '../EarnedPoints'
import { SealQuestion } from '../SealQuestion'
import { StreakHeader } from './StreakHeader'

export function SealResult({ summary }: { summary: SealSummary }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation<StackNavigation>()
  const { day, isLate, isEvening, response, streak } = summary
  const pointCount = sumPoints(day.points)
  const openToday = (): void => navigation.popTo('Tabs', { screen: 'Today' })

  if (response.status === 'crisis') {
    return (
      <Screen
        navigationBar={{
          onClose: openToday,
          caption: t`Your day is sealed and your note is saved`,
        }}
        contentStyle={styles.content}
      >
        <CrisisCard />
      </Screen>
    )
  }

  return (
    <Screen
      header={<StreakHeader streak={streak} />}
      headerSurface="inverse"
      contentStyle={styles.content}
      footer={
        <Button
          label={isEvening && !isLate ? t`Good night` : t`Back to Today`}
          onPress={openToday}
        />
      }
    >
      <StreakCarePanel summary={streak} />
      <View style={styles.points}>
        <Text variant="titleMd" isHeading>
          {isLate
            ? t`${plural(pointCount, { one: '# point', other: '# points' })} yesterday`
            : t`${plural(pointCount, { one: '# point', other: '# points' })} today`}
        </Text>
        <View style={styles.stats}>
          <EarnedPoints points={day.points} size="large" />
        </View>
      </View>
      {response.status === 'question' && (
        <>
          <Divider />
          <SealQuestion question={response.question} isPending={response.isPending} />
        </>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md, paddingTop: theme.space.lg },
  points: { gap: 6 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.xl },
}))
