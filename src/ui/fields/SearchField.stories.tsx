import type { Meta, StoryObj } from '@storybook/react'
import { SearchField } from './SearchField'

export default {
  title: 'Fields/SearchField',
  component: SearchField,
  args: { label: 'Title or author', value: '', onChangeText: () => undefined },
} satisfies Meta<typeof SearchField>

type Story = StoryObj<typeof SearchField>

export const Empty: Story = {}

export const Filled: Story = { args: { value: 'hab', onCancel: () => undefined } }
