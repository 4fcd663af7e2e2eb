import type { Meta, StoryObj } from '@storybook/react'
import { TextLink } from '../controls/TextLink'
import { NavigationBar } from './NavigationBar'

export default {
  title: 'Layout/NavigationBar',
  component: NavigationBar,
  args: { onBack: () => undefined },
} satisfies Meta<typeof NavigationBar>

type Story = StoryObj<typeof NavigationBar>

export const Title: Story = { args: { title: 'Settings' } }

export const Caption: Story = { args: { caption: 'Atomic Habits · Chapter 4' } }

export const Steps: Story = {
  args: {
    steps: { current: 2, total: 5 },
    action: <TextLink label="Skip" color="primary" onPress={() => undefined} />,
  },
}
