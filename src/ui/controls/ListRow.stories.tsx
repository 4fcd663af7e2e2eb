import type { Meta, StoryObj } from '@storybook/react'
import { ListRow } from './ListRow'

export default {
  title: 'Controls/ListRow',
  component: ListRow,
  args: { title: 'Your mentor', icon: 'award', onPress: () => undefined },
} satisfies Meta<typeof ListRow>

type Story = StoryObj<typeof ListRow>

export const WithValue: Story = { args: { value: 'Marcus Aurelius' } }

export const WithDescription: Story = {
  args: { description: 'Replies, chat and the evening question' },
}

export const Destructive: Story = {
  args: { title: 'Delete account', icon: 'trash-2', isDestructive: true },
}
