import type { Meta, StoryObj } from '@storybook/react'
import { Text } from '../text/Text'
import { Card } from './Card'

export default {
  title: 'Layout/Card',
  component: Card,
  args: { children: <Text>Swap the charger for a book</Text> },
} satisfies Meta<typeof Card>

type Story = StoryObj<typeof Card>

export const Raised: Story = {}

export const Sunken: Story = { args: { surface: 'sunken' } }

export const Accent: Story = { args: { surface: 'accent' } }
