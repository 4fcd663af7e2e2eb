import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { StackNavigation } from '@/routes'
import { Button, Card, DotMeter, Text } from '@/ui'
import { type ChatAllowance, PAID_CHAT_LIMIT } from '@domain/access'
import type { Mentor } from '@domain/mentors'
import { useNeedsTaskText } from './useNeedsTaskText'

export function GoToTasksButton(): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation<StackNavigation>()
  return (
    <Button
      label={t`Go to today’s tasks`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  )
}

interface MessageCardProps {
  title: string
  message: string
  meter?: ReactNode
  action?: ReactNode
}

function MessageCard({ title, message, meter, action }: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="titleMd" isHeading style={styles.title}>
          {title}
        </Text>
        {meter}
      </View>
      <Text variant="bodySm" color="secondary">
        {message}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  )
}

interface AllowanceCardProps {
  mentor: Mentor
  allowance: ChatAllowance
}

/** Says why no message is left today, and what brings more. */
export function AllowanceCard({ mentor, allowance }: AllowanceCardProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const needsTaskText = useNeedsTaskText(mentor)
  const { shortName } = mentor
  const { needsTask, isPaid, limit } = allowance

  if (needsTask) return <MessageCard {...needsTaskText} action={<GoToTasksButton />} />
  if (isPaid) {
    return (
      <MessageCard
        title={t`That’s ${limit} for today`}
        message={t`Chat opens again at midnight. ${shortName} still replies to your notes.`}
      />
    )
  }
  return (
    <MessageCard
      title={t`That’s three for today`}
      message={t`Finish a task tomorrow for three more. ${shortName} still replies to your notes.`}
      meter={<DotMeter filledCount={0} totalCount={limit} />}
      action={
        <Button
          label={t`Get ${PAID_CHAT_LIMIT} a day with Plus`}
          onPress={() => navigation.navigate('Paywall', { reason: 'chat' })}
        />
      }
    />
  )
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.xxs, paddingVertical: theme.space.lg, marginBottom: theme.space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  title: { flex: 1 },
  action: { paddingTop: theme.space.sm },
}))
