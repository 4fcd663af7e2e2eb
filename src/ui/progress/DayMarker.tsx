import type { ReactElement } from 'react'
import { Stamp } from '../illustrations/Stamp'
import { Icon } from '../text/Icon'
import { Text } from '../text/Text'
import { componentSize } from '../theme/layoutTokens'
import { getColor } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'
import { OutlineRing } from './OutlineRing'
import { ProgressRing } from './ProgressRing'

/** `rescuable` is a missed day that can still be rescued. */
export type DayMarkerState = 'sealed' | 'rescued' | 'rescuable' | 'missed' | 'today' | 'future'

interface DayMarkerProps {
  state: DayMarkerState
  dayOfMonth: number
  /** Today's fraction of finished tasks, from 0 to 1. */
  progress?: number
  size?: number
  isOnInverse?: boolean
}

/** Only the drawing: the caller labels the day for screen readers. */
export function DayMarker({
  state,
  dayOfMonth,
  progress = 0,
  size = componentSize.dayMarker,
  isOnInverse = false,
}: DayMarkerProps): ReactElement {
  const colors = useThemeColors()
  const accent = isOnInverse ? 'onInverseAccent' : 'accent'
  const primary = isOnInverse ? 'onInverse' : 'primary'
  const secondary = isOnInverse ? 'onInverseSecondary' : 'secondary'
  const ringProps = { size, seed: `day-${dayOfMonth}` }
  const isToday = state === 'today'
  const number = (
    <Text
      variant={isToday ? 'labelSm' : 'caption'}
      color={isToday ? primary : secondary}
      maxFontSizeMultiplier={1.3}
    >
      {dayOfMonth}
    </Text>
  )

  switch (state) {
    case 'sealed':
      return <Stamp {...ringProps} isOnInverse={isOnInverse} />
    case 'rescued':
    case 'rescuable':
      return (
        <OutlineRing
          {...ringProps}
          stroke={getColor(colors, accent)}
          strokeWidth={1.8}
          isDotted={state === 'rescuable'}
        >
          <Icon
            name={state === 'rescued' ? 'life-buoy' : 'plus'}
            size={size * 0.47}
            color={accent}
          />
        </OutlineRing>
      )
    case 'missed':
      return (
        <OutlineRing {...ringProps} stroke={colors.stroke.control} isDotted>
          {number}
        </OutlineRing>
      )
    case 'future':
      return (
        <OutlineRing
          {...ringProps}
          stroke={isOnInverse ? colors.stroke.dividerOnInverse : colors.stroke.divider}
          strokeWidth={1}
        >
          {number}
        </OutlineRing>
      )
    case 'today':
      return progress > 0 ? (
        <ProgressRing
          {...ringProps}
          progress={progress}
          initialProgress={0}
          isOnInverse={isOnInverse}
        >
          {number}
        </ProgressRing>
      ) : (
        <OutlineRing {...ringProps} stroke={getColor(colors, primary)} strokeWidth={1.8}>
          {number}
        </OutlineRing>
      )
  }
}
