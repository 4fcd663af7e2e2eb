import type { Meta, StoryObj } from '@storybook/react'
import { Text } from './Text'

export default {
  title: 'Text/Text',
  component: Text,
  args: { children: 'Find the spot where you drift' },
} satisfies Meta<typeof Text>

type Story = StoryObj<typeof Text>

export const Display: Story = { args: { variant: 'displayMd' } }

export const Title: Story = { args: { variant: 'titleMd' } }

export const Reader: Story = { args: { variant: 'readerLg' } }

export const Mentor: Story = { args: { variant: 'mentorMd' } }

export const Body: Story = {}

export const Caption: Story = { args: { variant: 'caption', color: 'secondary' } }
