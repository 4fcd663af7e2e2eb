import type { Meta, StoryObj } from '@storybook/react'
import { InteractiveSlice } from './InteractiveSlice'

export default {
  title: 'Illustrations/InteractiveSlice',
  component: InteractiveSlice,
  args: { size: 340, ringCount: 34 },
} satisfies Meta<typeof InteractiveSlice>

type Story = StoryObj<typeof InteractiveSlice>

export const Default: Story = {}
