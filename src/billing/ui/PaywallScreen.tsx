import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import type { RouteProps } from '@/routes'
import { useSession, useUser } from '@/session'
import { Button, Notice } from '@/ui'
import { accessQuery } from '../operations/getAccess'
import { describeSubscription } from './describeSubscription'
import { PaywallLayout } from './PaywallLayout'
import { PaywallOffer } from './PaywallOffer'
import { PaywallSummary } from './PaywallSummary'
import { useOpenUrl } from './useOpenUrl'
import { useRestorePurchase } from './useRestorePurchase'

export function PaywallScreen({ navigation, route }: RouteProps<'Paywall'>): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const openUrl = useOpenUrl()
  const { data: access } = useQuery(accessQuery(session))
  const restoration = useRestorePurchase()

  if (!access) return <PaywallLayout />
  if (access.tier !== 'plus') {
    return <PaywallOffer access={access} reason={route.params.reason} restoration={restoration} />
  }

  return (
    <PaywallLayout
      footer={
        <>
          <Button label={t`Continue`} onPress={navigation.goBack} />
          <Button
            variant="text"
            label={t`Manage subscription`}
            onPress={() => openUrl(session.services.configuration.subscriptionsUrl)}
          />
        </>
      }
    >
      <PaywallSummary title={t`Plus is yours`} detail={describeSubscription(access)} />
      {restoration.result && <Notice {...restoration.result} />}
      <GuestSubscriberNotice />
    </PaywallLayout>
  )
}

function GuestSubscriberNotice(): ReactNode {
  const { t } = useLingui()
  if (useUser().authProvider !== 'anonymous') return null
  return (
    <Notice
      icon="smartphone"
      title={t`Changing phones one day?`}
      message={t`Sign in from Settings, and Plus and your notes go with you.`}
    />
  )
}
