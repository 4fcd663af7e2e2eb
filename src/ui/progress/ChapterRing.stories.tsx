import type { Meta, StoryObj } from '@storybook/react'
import { ChapterRing } from './ChapterRing'

export default {
  title: 'Progress/ChapterRing',
  component: ChapterRing,
  args: { state: 'done', chapterNumber: 4 },
} satisfies Meta<typeof ChapterRing>

type Story = StoryObj<typeof ChapterRing>

export const Done: Story = {}

export const Open: Story = { args: { state: 'open', progress: 0.33 } }

export const Available: Story = { args: { state: 'available' } }

export const Locked: Story = { args: { state: 'locked' } }
