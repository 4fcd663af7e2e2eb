import type { UseMutationResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { Button, Sheet, type SheetProps } from '@/ui'
import { useAccountProblem } from './useAccountMutation'

interface ConfirmationSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'message'
> {
  cancelLabel: string
  confirmLabel: string
  /** Runs on confirmation. The sheet cannot be closed while it is pending. */
  mutation: UseMutationResult<unknown, Error, void>
  children?: ReactNode
}

/** The safe choice is the primary one. It yields to `AccountProblemSheet`. */
export function ConfirmationSheet({
  isOpen,
  onClose,
  cancelLabel,
  confirmLabel,
  mutation: { isPending, mutate, reset },
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const accountProblem = useAccountProblem()

  function close(): void {
    reset()
    onClose()
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen={isOpen && accountProblem === null}
      isDismissible={!isPending}
      onClose={close}
      actions={
        <>
          <Button label={cancelLabel} isDisabled={isPending} onPress={close} />
          <Button
            variant="destructive"
            label={confirmLabel}
            isLoading={isPending}
            onPress={mutate}
          />
        </>
      }
    />
  )
}
