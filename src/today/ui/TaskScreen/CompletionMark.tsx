import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour, motion, ProgressRing, Reveal, RingBlob, Text } from '@/ui'
import type { StatPoints } from '@domain/records'
import { EarnedPoints } from '../EarnedPoints'

interface CompletionMarkProps {
  heading: string
  title: string
  points: StatPoints
}

export function CompletionMark({ heading, title, points }: CompletionMarkProps): ReactElement {
  return (
    <View style={styles.mark}>
      <Contour size={140} ringCount={4} innerRatio={0.62}>
        <ProgressRing size={78} progress={1} initialProgress={0} strokeWidth={1.5}>
          <Reveal effect="spring">
            <RingBlob size={62} icon="check" iconSize={32} />
          </Reveal>
        </ProgressRing>
      </Contour>
      <Text variant="displayMd" align="center" isHeading>
        {heading}
      </Text>
      <Text variant="bodySm" color="secondary" align="center">
        {title}
      </Text>
      <Reveal delayMs={motion.durationMs.fade}>
        <View style={styles.points}>
          <EarnedPoints points={points} />
        </View>
      </Reveal>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  mark: { alignItems: 'center', gap: theme.space.xxs },
  points: { flexDirection: 'row', gap: theme.space.sm },
}))
