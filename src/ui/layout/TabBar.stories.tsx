import type { Meta, StoryObj } from '@storybook/react'
import { TabBar } from './TabBar'

export default {
  title: 'Layout/TabBar',
  component: TabBar,
  args: {
    items: [
      { key: 'today', label: 'Today', icon: 'sun', isSelected: true, onPress: () => undefined },
      {
        key: 'journal',
        label: 'Journal',
        icon: 'book-open',
        isSelected: false,
        onPress: () => undefined,
      },
    ],
  },
} satisfies Meta<typeof TabBar>

type Story = StoryObj<typeof TabBar>

export const Default: Story = {}
