import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useIsOnline } from '@/session'
import { OutlineRing, Spinner, Text, useThemeColors } from '@/ui'
import { getMentor } from '@domain/mentors'
import { MentorMedallion } from './MentorMedallion'

const RING_SIZE = 56
/** During a model outage the request retries without limit, so the spinner stops after this. */
const ACTIVITY_TIMEOUT_MS = 30_000

interface MentorPendingProps {
  mentorId: string
  /** What the mentor is doing while the device is online. */
  activity: string
}

export function MentorPending({ mentorId, activity }: MentorPendingProps): ReactElement {
  const { t } = useLingui()
  const isOnline = useIsOnline()
  const { stroke } = useThemeColors()
  const { shortName } = getMentor(mentorId)
  const medallion = <MentorMedallion mentorId={mentorId} size={38} />
  const [hasTimedOut, setHasTimedOut] = useState(false)
  const isActive = isOnline && !hasTimedOut

  useEffect(() => {
    if (!isOnline) return
    const timeout = setTimeout(() => setHasTimedOut(true), ACTIVITY_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [isOnline])

  function getMessage(): string {
    if (!isOnline) return t`${shortName} answers when you reconnect.`
    return hasTimedOut ? t`This is taking a while. Look for it in your Journal later.` : activity
  }

  return (
    <View style={styles.row}>
      {isActive ? (
        <Spinner size={RING_SIZE}>{medallion}</Spinner>
      ) : (
        <OutlineRing size={RING_SIZE} stroke={stroke.control} isDotted>
          {medallion}
        </OutlineRing>
      )}
      <View style={styles.text}>
        {!isActive && <Text variant="labelLg">{t`Reply pending`}</Text>}
        <Text variant="bodySm" color="secondary">
          {getMessage()}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  text: { flex: 1, gap: 2 },
}))
