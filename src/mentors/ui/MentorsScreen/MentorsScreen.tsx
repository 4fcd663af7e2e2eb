import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { RouteProps } from '@/routes'
import { useSession, useUser } from '@/session'
import { InversePanel, Screen, Text } from '@/ui'
import { type Mentor, MENTORS } from '@domain/mentors'
import { SAGE_UNLOCK_RULE } from '@domain/mentors'
import type { Progress } from '@domain/records'
import { progressQuery } from '../../operations/progressQuery'
import { AiRepliesOffScreen } from '../AiRepliesOffScreen'
import { useLevelCondition } from '../useLevelCondition'
import { MentorSheet } from './MentorSheet'
import { MentorTile } from './MentorTile'

const SAGES = MENTORS.filter(({ tier }) => tier === 'sage')
const OTHER_MENTORS = MENTORS.filter(({ tier }) => tier !== 'sage')

function MentorGallery({ progress }: { progress: Progress }): ReactElement {
  const { t } = useLingui()
  const [selectedMentor, setSelectedMentor] = useState<Mentor | null>(null)
  const levelCondition = useLevelCondition(SAGE_UNLOCK_RULE)
  const { minDays } = SAGE_UNLOCK_RULE

  function renderGrid(mentors: Mentor[]): ReactElement {
    return (
      <View style={styles.grid}>
        {mentors.map((mentor) => (
          <MentorTile
            key={mentor.id}
            mentor={mentor}
            isLocked={!progress.unlockedMentorIds.includes(mentor.id)}
            onPress={() => setSelectedMentor(mentor)}
          />
        ))}
      </View>
    )
  }

  return (
    <>
      <Text variant="bodySm" color="secondary" align="center">
        {t`AI interpretations, unlocked as your stats grow.`}
      </Text>
      {renderGrid(OTHER_MENTORS)}
      <InversePanel hasContour={false} style={styles.sagePanel}>
        <View style={styles.sageHeading}>
          <Text variant="titleLg" color="onInverse" isHeading>{t`Sages`}</Text>
          <Text variant="labelSm" color="onInverseAccent" style={styles.sageCondition}>
            {t`${levelCondition} and ${minDays} active days`}
          </Text>
        </View>
        {renderGrid(SAGES)}
      </InversePanel>
      <MentorSheet
        mentor={selectedMentor}
        progress={progress}
        onClose={() => setSelectedMentor(null)}
      />
    </>
  )
}

export function MentorsScreen({ navigation }: RouteProps<'Mentors'>): ReactElement {
  const { t } = useLingui()
  const { aiRepliesEnabled } = useUser()
  const { data: progress } = useQuery(progressQuery(useSession()))
  if (!aiRepliesEnabled) return <AiRepliesOffScreen />

  return (
    <Screen
      navigationBar={{ onBack: navigation.goBack, title: t`Mentors` }}
      contentStyle={styles.content}
    >
      {progress && <MentorGallery progress={progress} />}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.space.md },
  sagePanel: { gap: theme.space.sm, paddingHorizontal: theme.space.xs },
  sageHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
  },
  sageCondition: { flexShrink: 1 },
}))
