import type { Meta, StoryObj } from '@storybook/react'
import { Text } from '../text/Text'
import { InversePanel } from './InversePanel'

export default {
  title: 'Layout/InversePanel',
  component: InversePanel,
  args: {
    children: (
      <Text variant="readerLg" color="onInverse">
        “Left my phone in the kitchen and read until I was sleepy.”
      </Text>
    ),
  },
} satisfies Meta<typeof InversePanel>

type Story = StoryObj<typeof InversePanel>

export const Default: Story = {}
