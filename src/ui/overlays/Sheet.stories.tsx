import type { Meta, StoryObj } from '@storybook/react'
import { useState, type ReactElement } from 'react'
import { Button } from '../controls/Button'
import { Sheet } from './Sheet'

function SheetExample(): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button label="Open the sheet" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delete your account?"
        message="Your notes, plans, practices and rings will be erased from this phone and from our servers."
        actions={
          <>
            <Button label="Keep my account" onPress={() => setIsOpen(false)} />
            <Button
              label="Delete everything"
              variant="destructive"
              onPress={() => setIsOpen(false)}
            />
          </>
        }
      />
    </>
  )
}

export default { title: 'Overlays/Sheet', component: Sheet } satisfies Meta<typeof Sheet>

type Story = StoryObj<typeof Sheet>

export const Default: Story = { render: () => <SheetExample /> }
