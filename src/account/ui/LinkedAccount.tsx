import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import type { IdentityProviderName } from '@/services'
import { useSession, useSessionStore } from '@/session'
import { Divider, ListRow, Notice } from '@/ui'
import { signOut } from '../operations/signOut'
import { ConfirmationSheet } from './ConfirmationSheet'
import { useAccountMutation } from './useAccountMutation'

export function LinkedAccount({ provider }: { provider: IdentityProviderName }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const sessionStore = useSessionStore()
  const [isConfirming, setIsConfirming] = useState(false)
  const mutation = useAccountMutation(() => signOut(session, sessionStore))

  return (
    <View>
      <ListRow
        icon="user-check"
        title={provider === 'apple' ? t`Signed in with Apple` : t`Signed in with Google`}
        description={t`Your progress follows you to any phone`}
      />
      <Divider />
      <ListRow icon="log-out" title={t`Sign out`} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t`Sign out of this phone?`}
        message={t`Everything you saved stays in your account and returns when you sign in. Unsaved drafts do not.`}
        cancelLabel={t`Stay signed in`}
        confirmLabel={t`Sign out of this phone`}
        mutation={mutation}
      >
        {mutation.isError && (
          <Notice
            kind="error"
            title={t`Some changes are only on this phone.`}
            message={t`Connect to the internet so they can be saved, then try again.`}
          />
        )}
      </ConfirmationSheet>
    </View>
  )
}
