import type { Meta, StoryObj } from '@storybook/react'
import { RingBlob } from './RingBlob'

export default {
  title: 'Illustrations/RingBlob',
  component: RingBlob,
  args: { size: 76, icon: 'check' },
} satisfies Meta<typeof RingBlob>

type Story = StoryObj<typeof RingBlob>

export const Default: Story = {}
