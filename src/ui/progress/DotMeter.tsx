import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Reveal } from '../feedback/Reveal'
import { RingBlob } from '../illustrations/RingBlob'
import { motion } from '../theme/motion'
import type { ColorName } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'
import { OutlineRing } from './OutlineRing'

interface DotMeterProps {
  filledCount: number
  totalCount: number
  dotSize?: number
  color?: ColorName
  isOnInverse?: boolean
  /** Springs the filled dots in, one after another. */
  isStaggered?: boolean
}

/** A row of filled and empty dots. It is decorative: state the count in text beside it. */
export function DotMeter({
  filledCount,
  totalCount,
  dotSize = 16,
  isOnInverse = false,
  color = isOnInverse ? 'onInverseAccent' : 'accent',
  isStaggered = false,
}: DotMeterProps): ReactElement {
  const colors = useThemeColors()
  const emptyStroke = isOnInverse ? colors.text.onInverseSecondary : colors.stroke.control
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: totalCount }, (_, index) => {
        const seed = `dot-${index}`
        if (index >= filledCount)
          return (
            <OutlineRing
              key={seed}
              seed={seed}
              size={dotSize}
              stroke={emptyStroke}
              strokeWidth={1.2}
            />
          )
        const dot = <RingBlob key={seed} seed={seed} size={dotSize} color={color} />
        return isStaggered ? (
          <Reveal key={seed} effect="spring" delayMs={index * motion.durationMs.stagger}>
            {dot}
          </Reveal>
        ) : (
          dot
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xxs },
}))
