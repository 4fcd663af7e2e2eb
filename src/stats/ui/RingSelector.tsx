import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { StyleSheet } from 'react-native-unistyles'
import { formatLongDate } from '@/intl'
import { getHistoryBandIndex, HistoryBands, type Point, space, useStatNames } from '@/ui'
import type { HistoryRing } from '../operations/listRings'

/** A drag on the drawing selects a ring, so it leaves room around it for scrolling. */
const MAX_HEIGHT_RATIO = 0.38
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface RingSelectorProps {
  rings: HistoryRing[]
  selectedRing: HistoryRing
  /** An accessibility action can pass an index one step outside `rings`. */
  onSelect: (index: number) => void
}

export function RingSelector({ rings, selectedRing, onSelect }: RingSelectorProps): ReactElement {
  const { t } = useLingui()
  const { width, height } = useWindowDimensions()
  const size = Math.min(width - 2 * space.screenGutter, height * MAX_HEIGHT_RATIO)
  const selectedIndex = rings.indexOf(selectedRing)
  const { ordinal } = selectedRing
  const date = formatLongDate(selectedRing.date)
  const statName = useStatNames()[selectedRing.leadingStat]

  function selectRingAt({ x, y }: Point): void {
    onSelect(getHistoryBandIndex(size, rings.length, x, y))
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectRingAt)
    .onUpdate(selectRingAt)

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t`Sealed days`}
        aria-valuemin={0}
        aria-valuemax={rings.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={t`Ring ${ordinal}, ${date}, mostly ${statName}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSelect(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.selector}
      >
        <HistoryBands
          size={size}
          stats={rings.map((ring) => ring.leadingStat)}
          selectedIndex={selectedIndex}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ selector: { alignSelf: 'center' } })
