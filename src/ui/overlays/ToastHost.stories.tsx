import type { Meta, StoryObj } from '@storybook/react'
import { Button } from '../controls/Button'
import { ToastHost } from './ToastHost'
import { showToast } from './toastStore'

export default { title: 'Overlays/ToastHost', component: ToastHost } satisfies Meta<
  typeof ToastHost
>

type Story = StoryObj<typeof ToastHost>

export const WithAction: Story = {
  render: () => (
    <>
      <Button
        label="Delete note"
        onPress={() =>
          showToast({
            message: 'Note deleted',
            action: { label: 'Undo', onPress: () => undefined },
          })
        }
      />
      <ToastHost />
    </>
  ),
}
