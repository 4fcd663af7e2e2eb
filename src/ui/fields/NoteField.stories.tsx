import type { Meta, StoryObj } from '@storybook/react'
import { NoteField } from './NoteField'

export default {
  title: 'Fields/NoteField',
  component: NoteField,
  args: {
    label: 'Your note',
    value: 'I lose the most time at the left end of the sofa, where the charger is.',
    maxLength: 2000,
    onChangeText: () => undefined,
  },
} satisfies Meta<typeof NoteField>

type Story = StoryObj<typeof NoteField>

export const WithStem: Story = { args: { stem: 'I lose the most time at' } }

export const OverLimit: Story = { args: { maxLength: 60, appearance: 'outline', minHeight: 84 } }
