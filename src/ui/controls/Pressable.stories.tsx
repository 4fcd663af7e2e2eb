import type { Meta, StoryObj } from '@storybook/react'
import { Text } from '../text/Text'
import { Pressable } from './Pressable'

export default {
  title: 'Controls/Pressable',
  component: Pressable,
  args: { children: <Text>Press here</Text> },
} satisfies Meta<typeof Pressable>

type Story = StoryObj<typeof Pressable>

export const Default: Story = {}
