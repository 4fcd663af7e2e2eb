import type { Meta, StoryObj } from '@storybook/react'
import { Button } from './Button'

export default {
  title: 'Controls/Button',
  component: Button,
  args: { label: 'Seal Day', onPress: () => undefined },
} satisfies Meta<typeof Button>

type Story = StoryObj<typeof Button>

export const Primary: Story = {}

export const Outline: Story = { args: { variant: 'outline' } }

export const Text: Story = { args: { variant: 'text' } }

export const Destructive: Story = { args: { variant: 'destructive', label: 'Delete everything' } }

export const OnInverse: Story = { args: { variant: 'onInverse' } }

export const WithIcon: Story = { args: { icon: 'refresh-cw', label: 'Try again' } }

export const Disabled: Story = { args: { isDisabled: true, disabledHint: 'after one task' } }

export const Loading: Story = { args: { isLoading: true, label: 'Saving' } }
