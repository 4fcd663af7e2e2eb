import type { Meta, StoryObj } from '@storybook/react'
import { EmptyState } from './EmptyState'

export default {
  title: 'Layout/EmptyState',
  component: EmptyState,
  args: {
    icon: 'feather',
    title: 'The first page is yours',
    message: 'The notes you write will gather here, by book and by chapter.',
  },
} satisfies Meta<typeof EmptyState>

type Story = StoryObj<typeof EmptyState>

export const Default: Story = {}
