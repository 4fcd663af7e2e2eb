import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Circle, Path } from 'react-native-svg'
import { type Point, RingCanvas, Slice, useThemeColors } from '@/ui'
import { MAX_AGE, MIN_AGE } from '@domain/api'
import { getAgeAtPoint, getDialPoint, getTicksPath } from './dialGeometry'

const AGES = Array.from({ length: MAX_AGE - MIN_AGE + 1 }, (_, index) => MIN_AGE + index)
const HANDLE_RADIUS = 16
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface AgeDialProps {
  size: number
  age: number
  /** An accessibility action can pass a value one step outside the range. */
  onChange: (age: number) => void
}

export function AgeDial({ size, age, onChange }: AgeDialProps): ReactElement {
  const { t } = useLingui()
  const colors = useThemeColors()
  const radius = size / 2 - HANDLE_RADIUS - 1
  const handle = getDialPoint(age, radius)

  function moveHandle({ x, y }: Point): void {
    const point = { x: x - size / 2, y: y - size / 2 }
    // Near the centre, a small movement would sweep the whole scale.
    if (Math.hypot(point.x, point.y) > radius / 3) onChange(getAgeAtPoint(point, age))
  }

  function renderTicks(ages: number[], stroke: string, strokeWidth: number): ReactElement {
    const decades = ages.filter((item) => item % 10 === 0)
    return (
      <Path
        d={getTicksPath(ages, radius, 7) + getTicksPath(decades, radius, 14)}
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    )
  }

  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onStart(moveHandle).onUpdate(moveHandle)

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t`Your age`}
        aria-valuemin={MIN_AGE}
        aria-valuemax={MAX_AGE}
        aria-valuenow={age}
        aria-valuetext={t`${age} years old`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(nativeEvent.actionName === 'increment' ? age + 1 : age - 1)
        }
      >
        <RingCanvas size={size} overlay={<Slice size={radius * 1.66} ringCount={age} seed="age" />}>
          {renderTicks(AGES, colors.stroke.control, 1)}
          {renderTicks(AGES.slice(0, age - MIN_AGE + 1), colors.control.accent, 2)}
          <Circle
            cx={handle.x}
            cy={handle.y}
            r={HANDLE_RADIUS}
            fill={colors.surface.raised}
            stroke={colors.stroke.divider}
          />
          <Circle cx={handle.x} cy={handle.y} r={11} fill={colors.control.accent} />
        </RingCanvas>
      </View>
    </GestureDetector>
  )
}
