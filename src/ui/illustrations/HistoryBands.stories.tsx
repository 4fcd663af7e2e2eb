import type { Meta, StoryObj } from '@storybook/react'
import { HistoryBands } from './HistoryBands'

export default {
  title: 'Illustrations/HistoryBands',
  component: HistoryBands,
  args: {
    size: 220,
    stats: ['mind', 'body', 'body', 'spirit', 'mind', 'soul', 'spirit', 'body'],
    selectedIndex: 7,
  },
} satisfies Meta<typeof HistoryBands>

type Story = StoryObj<typeof HistoryBands>

export const Default: Story = {}
