import type { Meta, StoryObj } from '@storybook/react'
import { PointsLabel } from './PointsLabel'

export default {
  title: 'Text/PointsLabel',
  component: PointsLabel,
  args: { stat: 'mind', points: 3 },
} satisfies Meta<typeof PointsLabel>

type Story = StoryObj<typeof PointsLabel>

export const Small: Story = {}

export const Large: Story = { args: { size: 'large' } }
