import type { Meta, StoryObj } from '@storybook/react'
import { HighlightedText } from './HighlightedText'

export default {
  title: 'Text/HighlightedText',
  component: HighlightedText,
  args: { text: 'Atomic Habits', variant: 'titleSm', ranges: [{ start: 7, end: 10 }] },
} satisfies Meta<typeof HighlightedText>

type Story = StoryObj<typeof HighlightedText>

export const Default: Story = {}

export const Tinted: Story = { args: { isTinted: true, variant: 'readerMd' } }
