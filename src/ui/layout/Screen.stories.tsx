import type { Meta, StoryObj } from '@storybook/react'
import { Button } from '../controls/Button'
import { Seal } from '../illustrations/Seal'
import { Text } from '../text/Text'
import { Screen } from './Screen'

export default {
  title: 'Layout/Screen',
  component: Screen,
  args: {
    navigationBar: { title: 'Settings', onBack: () => undefined },
    footer: <Button label="Continue" onPress={() => undefined} />,
    children: <Text>The body scrolls and the footer stays.</Text>,
  },
} satisfies Meta<typeof Screen>

type Story = StoryObj<typeof Screen>

export const Default: Story = {}

export const InverseHeader: Story = {
  args: { headerSurface: 'inverse', header: <Seal size={180} ringCount={7} /> },
}
