import type { Meta, StoryObj } from '@storybook/react'
import { Icon } from './Icon'

export default { title: 'Text/Icon', component: Icon, args: { name: 'feather' } } satisfies Meta<
  typeof Icon
>

type Story = StoryObj<typeof Icon>

export const Default: Story = {}
