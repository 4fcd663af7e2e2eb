import type { Meta, StoryObj } from '@storybook/react'
import { Chip } from './Chip'

export default {
  title: 'Controls/Chip',
  component: Chip,
  args: { label: 'Habits', icon: 'repeat', isSelected: false, onPress: () => undefined },
} satisfies Meta<typeof Chip>

type Story = StoryObj<typeof Chip>

export const Default: Story = {}

export const Selected: Story = { args: { isSelected: true } }
