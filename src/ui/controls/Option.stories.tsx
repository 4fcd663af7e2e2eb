import type { Meta, StoryObj } from '@storybook/react'
import { Option } from './Option'

export default {
  title: 'Controls/Option',
  component: Option,
  args: { label: 'Late in the evening', isSelected: false, onPress: () => undefined },
} satisfies Meta<typeof Option>

type Story = StoryObj<typeof Option>

export const Radio: Story = {}

export const SelectedRadio: Story = {
  args: {
    isSelected: true,
    label: 'Reply to my notes',
    description: 'Notes go to an AI service for a reply.',
  },
}

export const SelectedCheckbox: Story = { args: { kind: 'checkbox', isSelected: true } }
