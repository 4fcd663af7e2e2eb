import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useIsOnline } from '@/session'
import { OutlineRing, Spinner, Text, useThemeColors } from '@/ui'
import { getMentor } from '@domain/mentors'
import { MentorMedallion } from './MentorMedallion'

const RING_SIZE = 56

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

  return (
    <View style={styles.row}>
      {isOnline ? (
        <Spinner size={RING_SIZE}>{medallion}</Spinner>
      ) : (
        <OutlineRing size={RING_SIZE} stroke={stroke.control} isDotted>
          {medallion}
        </OutlineRing>
      )}
      <View style={styles.text}>
        {!isOnline && <Text variant="labelLg">{t`Reply pending`}</Text>}
        <Text variant="bodySm" color="secondary">
          {isOnline ? activity : t`${shortName} answers when you reconnect.`}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  text: { flex: 1, gap: 2 },
}))
