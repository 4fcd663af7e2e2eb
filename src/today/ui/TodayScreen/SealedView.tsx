import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatTimeOfDay, formatWeekday } from '@/intl'
import { Card, Contour, CrisisCard, EmptyState, Seal, TextLink } from '@/ui'
import { addDays, RELEASE_TIME } from '@domain/calendar'
import type { Today } from '../../operations/getToday'
import { SealQuestion } from '../SealQuestion'

export function SealedView({ today }: { today: Today }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { agenda, sealResponse, streak, hasActiveBook } = today
  const weekday = formatWeekday(agenda.day.date)
  const nextWeekday = formatWeekday(addDays(agenda.day.date, 1))
  const releaseTime = formatTimeOfDay(RELEASE_TIME)
  const plan = (agenda.sections[0] ?? agenda.nextChapters[0])?.plan

  return (
    <>
      <EmptyState
        illustration={
          <Contour size={184} ringCount={5} innerRatio={0.74}>
            <Seal size={136} ringCount={streak.current} />
          </Contour>
        }
        title={hasActiveBook ? t`Next tasks tomorrow` : t`A new book tomorrow?`}
        message={t`${weekday} is sealed. ${nextWeekday} opens at ${releaseTime}.`}
      >
        {!hasActiveBook && (
          <TextLink label={t`Choose a book`} onPress={() => navigation.navigate('BookSearch')} />
        )}
        {hasActiveBook && plan && (
          <TextLink
            label={t`See your plan`}
            onPress={() => navigation.navigate('Plan', { planId: plan.id })}
          />
        )}
      </EmptyState>
      {sealResponse.status === 'crisis' && <CrisisCard />}
      {sealResponse.status === 'question' && (
        <Card>
          <SealQuestion question={sealResponse.question} isPending={sealResponse.isPending}>
            <View style={styles.chatLink}>
              <TextLink
                label={t`Answer in chat`}
                trailingIcon="arrow-right"
                onPress={() =>
                  navigation.navigate('Chat', {
                    mentorId: sealResponse.question.mentorId,
                    inReplyToId: sealResponse.question.messageId ?? undefined,
                  })
                }
              />
            </View>
          </SealQuestion>
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  chatLink: { alignItems: 'flex-start', marginVertical: -theme.space.xs },
}))
