import type { Meta, StoryObj } from '@storybook/react'
import { CrisisCard } from './CrisisCard'

export default { title: 'Layout/CrisisCard', component: CrisisCard } satisfies Meta<
  typeof CrisisCard
>

type Story = StoryObj<typeof CrisisCard>

export const Default: Story = {}
