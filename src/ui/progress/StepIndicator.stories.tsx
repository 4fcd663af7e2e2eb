import type { Meta, StoryObj } from '@storybook/react'
import { StepIndicator } from './StepIndicator'

export default {
  title: 'Progress/StepIndicator',
  component: StepIndicator,
  args: { current: 2, total: 3 },
} satisfies Meta<typeof StepIndicator>

type Story = StoryObj<typeof StepIndicator>

export const Default: Story = {}
