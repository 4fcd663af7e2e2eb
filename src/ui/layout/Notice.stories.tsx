import type { Meta, StoryObj } from '@storybook/react'
import { Notice } from './Notice'

export default {
  title: 'Layout/Notice',
  component: Notice,
  args: { kind: 'offline', title: 'You’re offline.', message: 'Everything is saved here.' },
} satisfies Meta<typeof Notice>

type Story = StoryObj<typeof Notice>

export const Offline: Story = {}

export const Info: Story = {
  args: {
    kind: 'info',
    icon: null,
    title: 'Notifications are off for Heartwood.',
    message: 'Allow them on your phone to get a reminder.',
    action: { label: 'Open system settings', icon: 'arrow-up-right', onPress: () => undefined },
  },
}

export const Failure: Story = {
  args: {
    kind: 'error',
    title: 'The purchase didn’t go through.',
    message: 'Check your connection and try again.',
  },
}
