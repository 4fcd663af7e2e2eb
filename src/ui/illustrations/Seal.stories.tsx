import type { Meta, StoryObj } from '@storybook/react'
import { Seal } from './Seal'

export default {
  title: 'Illustrations/Seal',
  component: Seal,
  args: { size: 160, ringCount: 7 },
} satisfies Meta<typeof Seal>

type Story = StoryObj<typeof Seal>

export const SevenRings: Story = {}

export const ThreeRings: Story = { args: { ringCount: 3 } }
