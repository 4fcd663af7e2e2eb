import { useLingui } from '@lingui/react/macro'
import type { UseMutationResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import type { IdentityProviderName } from '@/services'
import { Button } from '@/ui'
import { ProviderMark } from './ProviderMark'

const ALL_PROVIDERS: IdentityProviderName[] = ['apple', 'google']

interface ProviderButtonsProps {
  providers?: IdentityProviderName[]
  /** Runs with the provider of the pressed button. */
  mutation: UseMutationResult<unknown, Error, IdentityProviderName>
}

export function ProviderButtons({
  providers = ALL_PROVIDERS,
  mutation: { isPending, mutate, variables },
}: ProviderButtonsProps): ReactElement {
  const { t } = useLingui()
  return (
    <>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant={provider === 'apple' ? 'primary' : 'outline'}
          leading={<ProviderMark provider={provider} />}
          label={provider === 'apple' ? t`Continue with Apple` : t`Continue with Google`}
          isLoading={isPending && variables === provider}
          onPress={() => isPending || mutate(provider)}
        />
      ))}
    </>
  )
}
