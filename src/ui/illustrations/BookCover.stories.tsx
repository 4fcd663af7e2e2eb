import type { Meta, StoryObj } from '@storybook/react'
import { BookCover } from './BookCover'

export default {
  title: 'Illustrations/BookCover',
  component: BookCover,
  args: {
    book: { id: 'atomic-habits', title: 'Atomic Habits', author: 'James Clear' },
    width: 104,
  },
} satisfies Meta<typeof BookCover>

type Story = StoryObj<typeof BookCover>

export const Default: Story = {}

export const LongTitle: Story = {
  args: {
    book: {
      id: 'the-7-habits',
      title: 'The 7 Habits of Highly Effective People',
      author: 'Stephen R. Covey',
    },
  },
}

export const Small: Story = { args: { width: 40 } }
