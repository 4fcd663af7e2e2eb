import type { ReactElement } from 'react'
import type { TimePickerProps } from '@/services'
import { space, themes, useThemeColors } from '@/ui'

/** The browser's time field, in the place of the phone's picker. */
export function PreviewTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const colors = useThemeColors()
  const { cornerRadius, typography } = themes.light

  return (
    <input
      type="time"
      aria-label="Time"
      value={time}
      // The value is empty while the hour or the minute is cleared.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        alignSelf: 'center',
        padding: space.md,
        border: `1px solid ${colors.stroke.control}`,
        borderRadius: cornerRadius.md,
        backgroundColor: colors.surface.raised,
        color: colors.text.primary,
        colorScheme: colors === themes.dark.color ? 'dark' : 'light',
        fontFamily: typography.titleLg.fontFamily,
        fontSize: typography.titleLg.fontSize,
      }}
    />
  )
}
