import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { formatWeekday } from '@/intl'
import { Contour, motion, playHaptic, Reveal, Screen, Seal, Text } from '@/ui'

const { sealPress: PRESS_MS, ripple: RIPPLE_MS } = motion.durationMs

interface SealPressProps {
  date: string
  streakLength: number
  onEnd: () => void
}

/** The seal drops and the contours ripple. Reanimated skips both under Reduce Motion. */
export function SealPress({ date, streakLength, onEnd }: SealPressProps): ReactElement {
  const { t } = useLingui()
  const weekday = formatWeekday(date)
  const sealScale = useSharedValue(1.5)
  const ripple = useSharedValue(0)

  useEffect(() => {
    const drop = withTiming(0.96, { duration: PRESS_MS, easing: motion.easing.accelerate })
    sealScale.set(withSequence(drop, withSpring(1, motion.spring.standard)))
    ripple.set(
      withDelay(PRESS_MS, withTiming(1, { duration: RIPPLE_MS, easing: motion.easing.standard })),
    )
    const contactTimeout = setTimeout(() => playHaptic('heavy'), PRESS_MS)
    return () => clearTimeout(contactTimeout)
  }, [sealScale, ripple])

  useEffect(() => {
    const endTimeout = setTimeout(onEnd, PRESS_MS + RIPPLE_MS)
    return () => clearTimeout(endTimeout)
  }, [onEnd])

  const sealStyle = useAnimatedStyle(() => ({ transform: [{ scale: sealScale.get() }] }))
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: ripple.get(),
    transform: [{ scale: 0.7 + 0.3 * ripple.get() }],
  }))

  return (
    <Screen background="inverse" isScrollable={false} contentStyle={styles.content}>
      <Reveal effect="fade">
        <View style={styles.stage}>
          <Animated.View style={rippleStyle}>
            <Contour size={390} ringCount={5} innerRatio={0.7} isOnInverse />
          </Animated.View>
          <View style={styles.seal}>
            <Animated.View style={sealStyle}>
              <Seal size={244} ringCount={streakLength} />
            </Animated.View>
          </View>
        </View>
      </Reveal>
      <Text variant="titleLg" color="onInverse" align="center">{t`Sealing ${weekday}`}</Text>
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { alignItems: 'center', justifyContent: 'center', gap: theme.space.xxxl },
  stage: { alignItems: 'center', justifyContent: 'center' },
  seal: { position: 'absolute' },
}))
