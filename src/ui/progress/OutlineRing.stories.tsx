import type { Meta, StoryObj } from '@storybook/react'
import { themes } from '../theme/themes'
import { OutlineRing } from './OutlineRing'

export default {
  title: 'Progress/OutlineRing',
  component: OutlineRing,
  args: { size: 56, stroke: themes.light.color.stroke.control },
} satisfies Meta<typeof OutlineRing>

type Story = StoryObj<typeof OutlineRing>

export const Solid: Story = {}

export const Dotted: Story = { args: { isDotted: true } }
