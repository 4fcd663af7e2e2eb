import type { Meta, StoryObj } from '@storybook/react'
import { TextLink } from './TextLink'

export default {
  title: 'Controls/TextLink',
  component: TextLink,
  args: { label: 'Ring history', trailingIcon: 'arrow-right', onPress: () => undefined },
} satisfies Meta<typeof TextLink>

type Story = StoryObj<typeof TextLink>

export const Default: Story = {}
