import type { Meta, StoryObj } from '@storybook/react'
import { Medallion } from './Medallion'

export default {
  title: 'Illustrations/Medallion',
  component: Medallion,
  args: { mentorId: 'marcus-aurelius', tier: 'starter', size: 110 },
} satisfies Meta<typeof Medallion>

type Story = StoryObj<typeof Medallion>

export const Starter: Story = {}

export const Advanced: Story = { args: { mentorId: 'hypatia', tier: 'advanced' } }

export const Sage: Story = { args: { mentorId: 'laozi', tier: 'sage' } }

export const Locked: Story = {
  args: { mentorId: 'rumi', tier: 'advanced', isLocked: true, size: 76 },
}

export const Compact: Story = { args: { size: 36 } }
