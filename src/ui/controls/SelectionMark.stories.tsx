import type { Meta, StoryObj } from '@storybook/react'
import { SelectionMark } from './SelectionMark'

export default {
  title: 'Controls/SelectionMark',
  component: SelectionMark,
  args: { kind: 'check', isSelected: true },
} satisfies Meta<typeof SelectionMark>

type Story = StoryObj<typeof SelectionMark>

export const Check: Story = {}

export const Empty: Story = { args: { isSelected: false } }

export const Radio: Story = { args: { kind: 'radio' } }

export const Checkbox: Story = { args: { kind: 'checkbox' } }
