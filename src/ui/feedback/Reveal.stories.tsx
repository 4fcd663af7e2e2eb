import type { Meta, StoryObj } from '@storybook/react'
import { Text } from '../text/Text'
import { Reveal } from './Reveal'

export default {
  title: 'Feedback/Reveal',
  component: Reveal,
  args: { children: <Text>Day sealed</Text> },
} satisfies Meta<typeof Reveal>

type Story = StoryObj<typeof Reveal>

export const Rise: Story = {}

export const Spring: Story = { args: { effect: 'spring' } }
