import type { Meta, StoryObj } from '@storybook/react'
import { Contour } from './Contour'
import { Medallion } from './Medallion'

export default {
  title: 'Illustrations/Contour',
  component: Contour,
  args: { size: 190 },
} satisfies Meta<typeof Contour>

type Story = StoryObj<typeof Contour>

export const Solid: Story = { args: { ringCount: 9 } }

export const Dotted: Story = { args: { variant: 'dotted' } }

export const AroundChild: Story = {
  args: { children: <Medallion mentorId="athena" tier="starter" size={120} /> },
}
