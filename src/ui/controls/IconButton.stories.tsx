import type { Meta, StoryObj } from '@storybook/react'
import { IconButton } from './IconButton'

export default {
  title: 'Controls/IconButton',
  component: IconButton,
  args: { icon: 'arrow-up', label: 'Send', onPress: () => undefined },
} satisfies Meta<typeof IconButton>

type Story = StoryObj<typeof IconButton>

export const Plain: Story = {}

export const Outline: Story = { args: { variant: 'outline' } }

export const Primary: Story = { args: { variant: 'primary' } }

export const Disabled: Story = { args: { variant: 'primary', isDisabled: true } }
