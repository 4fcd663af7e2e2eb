import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { MentorMedallion } from '@/mentors'
import { Card, Icon, Text } from '@/ui'
import { MENTORS } from '@domain/mentors'

const MAX_MEDALLION_COUNT = 3

export function MentorsCard({ unlockedMentorIds }: { unlockedMentorIds: string[] }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const unlockedCount = unlockedMentorIds.length
  const totalCount = MENTORS.length
  const summary = t`${unlockedCount} of ${totalCount} unlocked`
  return (
    <Card
      aria-label={t`Mentors, ${summary}`}
      onPress={() => navigation.navigate('Mentors')}
      style={styles.card}
    >
      <View style={styles.medallions}>
        {unlockedMentorIds.slice(-MAX_MEDALLION_COUNT).map((mentorId) => (
          <View key={mentorId} style={styles.medallion}>
            <MentorMedallion mentorId={mentorId} size={40} />
          </View>
        ))}
      </View>
      <View style={styles.text}>
        <Text variant="labelMd">{t`Mentors`}</Text>
        <Text variant="caption" color="secondary">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="secondary" />
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.md,
  },
  medallions: { flexDirection: 'row', paddingRight: theme.space.sm },
  medallion: { marginRight: -theme.space.sm },
  text: { flex: 1 },
}))
