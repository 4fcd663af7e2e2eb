import type { Meta, StoryObj } from '@storybook/react'
import { ErrorBoundary } from './ErrorBoundary'

function ThrowingChild(): never {
  throw new Error('ThrowingChild failed to render')
}

export default {
  title: 'Layout/ErrorBoundary',
  component: ErrorBoundary,
  args: { onError: () => undefined, children: <ThrowingChild /> },
} satisfies Meta<typeof ErrorBoundary>

type Story = StoryObj<typeof ErrorBoundary>

export const Failed: Story = {}
