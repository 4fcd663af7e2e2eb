import type { Meta, StoryObj } from '@storybook/react'
import { Divider } from './Divider'

export default { title: 'Layout/Divider', component: Divider } satisfies Meta<typeof Divider>

type Story = StoryObj<typeof Divider>

export const Default: Story = {}

export const Labelled: Story = { args: { label: 'Today' } }
