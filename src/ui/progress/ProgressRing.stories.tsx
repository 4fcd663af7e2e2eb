import type { Meta, StoryObj } from '@storybook/react'
import { ProgressRing } from './ProgressRing'

export default {
  title: 'Progress/ProgressRing',
  component: ProgressRing,
  args: { size: 68, progress: 0.33 },
} satisfies Meta<typeof ProgressRing>

type Story = StoryObj<typeof ProgressRing>

export const InProgress: Story = {}

export const Empty: Story = { args: { progress: 0 } }

export const Complete: Story = { args: { progress: 1 } }
