import type { Meta, StoryObj } from '@storybook/react'
import { DotMeter } from './DotMeter'

export default {
  title: 'Progress/DotMeter',
  component: DotMeter,
  args: { filledCount: 4, totalCount: 7 },
} satisfies Meta<typeof DotMeter>

type Story = StoryObj<typeof DotMeter>

export const Default: Story = {}

export const Staggered: Story = { args: { isStaggered: true } }
