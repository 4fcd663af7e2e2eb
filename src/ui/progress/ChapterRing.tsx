import type { ReactElement } from 'react'
import { Icon } from '../text/Icon'
import { Text } from '../text/Text'
import { componentSize } from '../theme/layoutTokens'
import { useThemeColors } from '../theme/useThemeColors'
import { OutlineRing } from './OutlineRing'
import { ProgressRing } from './ProgressRing'

interface ChapterRingProps {
  state: 'done' | 'open' | 'available' | 'locked'
  chapterNumber: number
  /** An open chapter's fraction of finished tasks, from 0 to 1. */
  progress?: number
  size?: number
}

/** Only the drawing: the row around it states the chapter and its state in text. */
export function ChapterRing({
  state,
  chapterNumber,
  progress = 0,
  size = componentSize.chapterProgress,
}: ChapterRingProps): ReactElement {
  const colors = useThemeColors()
  const ringProps = { size, seed: `chapter-${chapterNumber}` }
  const number = (
    <Text aria-hidden variant={size > 48 ? 'titleLg' : 'titleSm'} maxFontSizeMultiplier={1.2}>
      {chapterNumber}
    </Text>
  )

  switch (state) {
    case 'done':
      return (
        <OutlineRing {...ringProps} stroke={colors.control.accent} strokeWidth={2.5}>
          <Icon name="check" size={size * 0.48} color="accent" />
        </OutlineRing>
      )
    case 'open':
      return (
        <ProgressRing {...ringProps} progress={progress}>
          {number}
        </ProgressRing>
      )
    case 'available':
      return (
        <OutlineRing {...ringProps} stroke={colors.stroke.control}>
          {number}
        </OutlineRing>
      )
    case 'locked':
      return (
        <OutlineRing {...ringProps} stroke={colors.stroke.control} isDotted>
          <Icon name="lock" size={size * 0.38} color="secondary" />
        </OutlineRing>
      )
  }
}
