import type { Meta, StoryObj } from '@storybook/react'
import { SectionHeading } from './SectionHeading'

export default {
  title: 'Layout/SectionHeading',
  component: SectionHeading,
  args: { title: 'For your habits' },
} satisfies Meta<typeof SectionHeading>

type Story = StoryObj<typeof SectionHeading>

export const Large: Story = { args: { icon: 'repeat' } }

export const Small: Story = {
  args: { size: 'small', title: 'In the app', detail: 'Ready to open' },
}
