import type { Meta, StoryObj } from '@storybook/react'
import { StatBar } from './StatBar'

export default {
  title: 'Progress/StatBar',
  component: StatBar,
  args: { stat: 'soul', points: 37 },
} satisfies Meta<typeof StatBar>

type Story = StoryObj<typeof StatBar>

export const Soul: Story = {}

export const Spirit: Story = { args: { stat: 'spirit', points: 70 } }
