import { useLingui } from '@lingui/react/macro'
import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { ExportJournalButton } from '@/journal'
import type { IdentityProviderName } from '@/services'
import { useSession, useSessionStore, useUser } from '@/session'
import { Button, Sheet, type SheetProps } from '@/ui'
import { clearDevice } from '../operations/clearDevice'
import { interruptedSwitchQuery } from '../operations/findInterruptedSwitch'
import { reauthenticate } from '../operations/reauthenticate'
import { FailureNotice } from './FailureNotice'
import { setDismissedSession, useProblemSheetStore } from './problemSheetStore'
import { ProviderButtons } from './ProviderButtons'
import { useAccountProblem } from './useAccountMutation'

type SheetContent = Pick<SheetProps, 'title' | 'message' | 'actions'>

/** Opens when the server refuses this device. Clearing the device always comes with an export. */
export function AccountProblemSheet(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const sessionStore = useSessionStore()
  const { authProvider } = useUser()
  const accountProblem = useAccountProblem()
  const isDismissed = useProblemSheetStore((state) => state.dismissedSession === session)
  const [isConfirmingClear, setIsConfirmingClear] = useState(false)
  const clearing = useMutation({ mutationFn: () => clearDevice(session, sessionStore) })
  const signingIn = useMutation({
    mutationFn: (provider: IdentityProviderName) => reauthenticate(session, provider),
  })
  const switching = useMutation({ mutationFn: (userId: string) => sessionStore.start(userId) })
  const isDeleted = accountProblem === 'account-deleted'
  const isGuest = authProvider === 'anonymous'
  const { data: switchUserId, isLoading } = useQuery({
    ...interruptedSwitchQuery(session),
    enabled: isGuest && accountProblem === 'unauthenticated',
  })

  function dismiss(): void {
    setIsConfirmingClear(false)
    setDismissedSession(session)
  }

  const exportAndClearButtons = (
    <>
      <ExportJournalButton variant="outline" />
      <Button
        variant="destructive"
        label={t`Clear this phone`}
        isLoading={clearing.isPending}
        onPress={clearing.mutate}
      />
    </>
  )

  const startOverAndDismissButtons = (
    <>
      <Button variant="text" label={t`Start over`} onPress={() => setIsConfirmingClear(true)} />
      <Button variant="text" label={t`Not now`} onPress={dismiss} />
    </>
  )

  function getContent(): SheetContent {
    if (isDeleted) {
      return {
        title: t`This account was deleted`,
        message: t`This phone holds the last copy of your notes. Export them if you want to keep them, then clear it to start fresh.`,
        actions: exportAndClearButtons,
      }
    }
    if (isConfirmingClear) {
      return {
        title: t`Start over on this phone?`,
        message: t`Clearing removes your notes and progress from this phone, including any that never synced. Export them first to keep a copy.`,
        actions: (
          <>
            {exportAndClearButtons}
            <Button variant="text" label={t`Keep everything`} onPress={dismiss} />
          </>
        ),
      }
    }
    if (switchUserId) {
      return {
        title: t`Finish signing in`,
        message: t`You’re signed in, but your account hasn’t opened yet. Opening it replaces the guest notes on this phone, so export any you want to keep.`,
        actions: (
          <>
            <ExportJournalButton variant="outline" />
            <Button
              label={t`Open my account`}
              isLoading={switching.isPending}
              onPress={() => switching.mutate(switchUserId)}
            />
            {startOverAndDismissButtons}
          </>
        ),
      }
    }
    return {
      title: isGuest ? t`This phone can’t reach your account` : t`Sign in again`,
      message: isGuest
        ? t`Your notes are safe here and you can keep writing, but they no longer sync. Export them to keep a copy.`
        : t`Your notes are safe on this phone. Sign in again and they will carry on syncing.`,
      actions: (
        <>
          {isGuest ? (
            <ExportJournalButton variant="outline" />
          ) : (
            <ProviderButtons providers={[authProvider]} mutation={signingIn} />
          )}
          {startOverAndDismissButtons}
        </>
      ),
    }
  }

  return (
    <Sheet
      {...getContent()}
      isOpen={isDeleted || (accountProblem !== null && !isDismissed && !isLoading)}
      isDismissible={!isDeleted && !signingIn.isPending && !switching.isPending}
      onClose={dismiss}
    >
      <FailureNotice
        error={clearing.error ?? signingIn.error ?? switching.error}
        outcome={signingIn.data}
      />
    </Sheet>
  )
}
