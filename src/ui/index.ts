// The design system. LOOK.md describes the look; each component documents its props.
//
// Style a screen with `StyleSheet.create((theme) => …)` from react-native-unistyles, reading
// `theme.color`, `theme.space`, `theme.cornerRadius`, `theme.strokeWidth`, `theme.componentSize`
// and `theme.shadow`. Combine styles in an array, never by spreading. Give third-party components
// plain style objects or a wrapping `View`.
//
// The root needs SafeAreaProvider, KeyboardProvider, GestureHandlerRootView, I18nProvider and
// ThemeProvider, with one ToastHost.

// Theme
export type { ColorTokens } from './theme/colorTokens'
export { componentSize, space } from './theme/layoutTokens'
export { mixColors } from './theme/mixColors'
export { motion } from './theme/motion'
export { ThemeProvider } from './theme/ThemeProvider'
export { getColor, themes, type ColorName, type Theme, type ThemeName } from './theme/themes'
export type { TextVariant } from './theme/typography'
export { useAppFonts } from './theme/useAppFonts'
export { useThemeColors } from './theme/useThemeColors'

// Motion, haptics and screen readers
export { useReducedMotion } from 'react-native-reanimated'
export { playHaptic, type HapticName } from './feedback/playHaptic'
export { Reveal } from './feedback/Reveal'
export { useAnnouncement } from './feedback/useAnnouncement'
export { useTimedValue } from './feedback/useTimedValue'

// Layout
export { Card } from './layout/Card'
export { CrisisCard } from './layout/CrisisCard'
export { Divider } from './layout/Divider'
export { EmptyState } from './layout/EmptyState'
export { ErrorBoundary } from './layout/ErrorBoundary'
export { InversePanel } from './layout/InversePanel'
export { NavigationBar, type NavigationBarProps } from './layout/NavigationBar'
export { Notice } from './layout/Notice'
export { Screen, type ScreenProps } from './layout/Screen'
export { SectionHeading } from './layout/SectionHeading'
export { TabBar, type TabBarItem } from './layout/TabBar'

// Text and icons
export { goalIcons } from './text/goalIcons'
export { HighlightedText } from './text/HighlightedText'
export { Icon, type IconName } from './text/Icon'
export { PointsLabel } from './text/PointsLabel'
export { TaskKindBadge } from './text/TaskKindBadge'
export { Text, type TextProps } from './text/Text'
export { useStatNames } from './text/useStatNames'

// Controls. Primary buttons and selection controls play their own haptic.
export { Button, type ButtonProps } from './controls/Button'
export { Chip } from './controls/Chip'
export { IconButton } from './controls/IconButton'
export { ListRow } from './controls/ListRow'
export { Option } from './controls/Option'
export { Pressable, type PressableProps } from './controls/Pressable'
export { SegmentedControl } from './controls/SegmentedControl'
export { SelectionMark } from './controls/SelectionMark'
export { Switch } from './controls/Switch'
export { TextLink } from './controls/TextLink'

// Fields
export { BaseInput } from './fields/BaseInput'
export { NoteField } from './fields/NoteField'
export { SearchField } from './fields/SearchField'
export { TextField } from './fields/TextField'

// Overlays
export { Sheet, type SheetProps } from './overlays/Sheet'
export { ToastHost } from './overlays/ToastHost'
export { hideToast, showToast, type Toast } from './overlays/toastStore'

// Progress
export { ChapterRing } from './progress/ChapterRing'
export { DayMarker, type DayMarkerState } from './progress/DayMarker'
export { DotMeter } from './progress/DotMeter'
export { OutlineRing } from './progress/OutlineRing'
export { ProgressRing } from './progress/ProgressRing'
export { Spinner } from './progress/Spinner'
export { StatBar } from './progress/StatBar'
export { StepIndicator } from './progress/StepIndicator'

// Illustrations
export { BookCover } from './illustrations/BookCover'
export { Contour } from './illustrations/Contour'
export { DayRing } from './illustrations/DayRing'
export { getHistoryBandIndex, HistoryBands } from './illustrations/HistoryBands'
export { InteractiveSlice } from './illustrations/InteractiveSlice'
export { Medallion } from './illustrations/Medallion'
export { RingBlob } from './illustrations/RingBlob'
export { Seal } from './illustrations/Seal'
export { Slice } from './illustrations/Slice'
export { Stamp } from './illustrations/Stamp'

// Ring geometry, for a drawing that belongs to one screen
export type { Point } from './illustrations/closedCurve'
export { getFittingRadius, getRing, getRings, type Ring } from './illustrations/getRings'
export { RingCanvas } from './illustrations/RingCanvas'
export { DottedRing, RingStroke } from './illustrations/RingStroke'
