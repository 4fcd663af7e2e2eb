import type { Meta, StoryObj } from '@storybook/react'
import { Switch } from './Switch'

export default {
  title: 'Controls/Switch',
  component: Switch,
  args: { label: 'AI replies', isOn: true, onChange: () => undefined },
} satisfies Meta<typeof Switch>

type Story = StoryObj<typeof Switch>

export const On: Story = {}

export const Off: Story = { args: { isOn: false } }
