import type { Meta, StoryObj } from '@storybook/react'
import { DayMarker } from './DayMarker'

export default {
  title: 'Progress/DayMarker',
  component: DayMarker,
  args: { state: 'sealed', dayOfMonth: 14 },
} satisfies Meta<typeof DayMarker>

type Story = StoryObj<typeof DayMarker>

export const Sealed: Story = {}

export const Rescued: Story = { args: { state: 'rescued' } }

export const Rescuable: Story = { args: { state: 'rescuable' } }

export const Missed: Story = { args: { state: 'missed' } }

export const Today: Story = { args: { state: 'today' } }

export const TodayInProgress: Story = { args: { state: 'today', progress: 0.5 } }

export const Future: Story = { args: { state: 'future' } }
