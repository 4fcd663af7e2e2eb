import type { Meta, StoryObj } from '@storybook/react'
import { Stamp } from './Stamp'

export default {
  title: 'Illustrations/Stamp',
  component: Stamp,
  args: { size: 72 },
} satisfies Meta<typeof Stamp>

type Story = StoryObj<typeof Stamp>

export const Default: Story = {}
