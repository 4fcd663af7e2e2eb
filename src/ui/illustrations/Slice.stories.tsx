import type { Meta, StoryObj } from '@storybook/react'
import { Slice } from './Slice'

export default {
  title: 'Illustrations/Slice',
  component: Slice,
  args: { size: 160, ringCount: 13 },
} satisfies Meta<typeof Slice>

type Story = StoryObj<typeof Slice>

export const ThirteenRings: Story = {}

export const NinetyNineRings: Story = { args: { ringCount: 99 } }
