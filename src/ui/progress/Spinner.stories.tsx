import type { Meta, StoryObj } from '@storybook/react'
import { Medallion } from '../illustrations/Medallion'
import { Spinner } from './Spinner'

export default {
  title: 'Progress/Spinner',
  component: Spinner,
  args: { label: 'Loading' },
} satisfies Meta<typeof Spinner>

type Story = StoryObj<typeof Spinner>

export const Default: Story = {}

export const AroundMedallion: Story = {
  args: { size: 48, children: <Medallion mentorId="marcus-aurelius" tier="starter" size={34} /> },
}
