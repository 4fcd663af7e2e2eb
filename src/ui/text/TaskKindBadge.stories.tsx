import type { Meta, StoryObj } from '@storybook/react'
import { TaskKindBadge } from './TaskKindBadge'

export default {
  title: 'Text/TaskKindBadge',
  component: TaskKindBadge,
  args: { kind: 'reflect' },
} satisfies Meta<typeof TaskKindBadge>

type Story = StoryObj<typeof TaskKindBadge>

export const Reflect: Story = {}

export const Do: Story = { args: { kind: 'do' } }
