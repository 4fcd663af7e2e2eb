import type { Meta, StoryObj } from '@storybook/react'
import { DayRing } from './DayRing'

export default {
  title: 'Illustrations/DayRing',
  component: DayRing,
  args: { day: 7 },
} satisfies Meta<typeof DayRing>

type Story = StoryObj<typeof DayRing>

export const Open: Story = {}

export const FirstDaySealed: Story = { args: { day: 1, isSealed: true } }
