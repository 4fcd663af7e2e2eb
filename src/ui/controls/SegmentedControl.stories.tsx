import type { Meta, StoryObj } from '@storybook/react'
import { SegmentedControl } from './SegmentedControl'

export default {
  title: 'Controls/SegmentedControl',
  component: SegmentedControl,
  args: {
    label: 'Theme',
    value: 'system',
    options: [
      { value: 'system', label: 'System' },
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ],
    onChange: () => undefined,
  },
} satisfies Meta<typeof SegmentedControl>

type Story = StoryObj<typeof SegmentedControl>

export const Default: Story = {}
