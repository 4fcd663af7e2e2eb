import type { Meta, StoryObj } from '@storybook/react'
import { TextField } from './TextField'

export default {
  title: 'Fields/TextField',
  component: TextField,
  args: { label: 'Author’s name', defaultValue: 'J' },
} satisfies Meta<typeof TextField>

type Story = StoryObj<typeof TextField>

export const Default: Story = {}

export const Invalid: Story = { args: { error: 'Enter the author’s full name.' } }
