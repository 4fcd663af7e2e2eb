import { Trans, useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { formatDayAndMonth } from '@/intl'
import type { PaywallReason } from '@/routes'
import { useSession } from '@/session'
import { Button, Notice, Text } from '@/ui'
import type { BillingPlan } from '@domain/records'
import type { Access } from '../operations/getAccess'
import { offersQuery } from '../operations/getOffers'
import { OfferPicker } from './OfferPicker'
import { PaywallLayout } from './PaywallLayout'
import { PaywallSummary } from './PaywallSummary'
import { PaywallTerms } from './PaywallTerms'
import { usePurchase } from './usePurchase'
import type { Restoration } from './useRestorePurchase'

/** Below this height, divided by the font scale, the terms scroll so that the footer stays short. */
const MIN_HEIGHT_FOR_FIXED_TERMS = 700

interface PaywallOfferProps {
  access: Access
  reason: PaywallReason
  restoration: Restoration
}

function useHeadline({ access, reason }: PaywallOfferProps): { title: string; detail: string } {
  const { t } = useLingui()
  const date = access.tier === 'fullAccess' && formatDayAndMonth(access.endDate)
  return {
    book: { title: t`Room for more books`, detail: t`The free plan holds one book at a time.` },
    chapter: {
      title: t`Room to read on`,
      detail: t`You’ve opened today’s free chapter.`,
    },
    chat: { title: t`Room to talk it over`, detail: t`Free chat is three messages after a task.` },
    settings: {
      title: t`Room to grow`,
      detail: date ? t`You have all of this until ${date}.` : t`For when one book isn’t enough.`,
    },
  }[reason]
}

export function PaywallOffer(props: PaywallOfferProps): ReactElement {
  const { restoration } = props
  const { t } = useLingui()
  const headline = useHeadline(props)
  const { height, fontScale } = useWindowDimensions()
  const { data: offers, isError, isFetching, refetch } = useQuery(offersQuery(useSession()))
  const [chosenPlan, setChosenPlan] = useState<BillingPlan>('yearly')
  const purchase = usePurchase()

  const offer = offers?.find(({ plan }) => plan === chosenPlan) ?? offers?.[0]
  const hasNoOffers = !offers && isError && !isFetching
  const isBusy = purchase.isPending || restoration.isPending
  const result = purchase.result ?? restoration.result
  const areTermsFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_TERMS

  function getButtonLabel(): string {
    if (purchase.isUnconfirmed) return t`Check again`
    if (hasNoOffers || purchase.result?.kind === 'error') return t`Try again`
    if (!offer) return t`Subscribe`
    const price = offer.displayPrice
    return offer.plan === 'yearly'
      ? t`Subscribe for ${price} a year`
      : t`Subscribe for ${price} a month`
  }

  function submit(): void {
    restoration.reset()
    if (offer) purchase.start(offer.plan)
    else void refetch()
  }

  function selectPlan(plan: BillingPlan): void {
    purchase.reset()
    setChosenPlan(plan)
  }

  function restore(): void {
    purchase.reset()
    restoration.start()
  }

  const terms = (
    <PaywallTerms
      plan={offer?.plan ?? chosenPlan}
      isRestoring={restoration.isPending}
      isRestoreDisabled={isBusy}
      onRestore={restore}
    />
  )

  return (
    <PaywallLayout
      footer={
        <>
          {result && <Notice {...result} />}
          <Button
            label={getButtonLabel()}
            isLoading={purchase.isPending}
            isDisabled={restoration.isPending || (!offer && !hasNoOffers)}
            onPress={purchase.isUnconfirmed ? restore : submit}
          />
          {areTermsFixed && terms}
        </>
      }
    >
      <PaywallSummary {...headline} />
      {hasNoOffers ? (
        <Notice
          kind="error"
          title={t`The store’s prices didn’t load.`}
          message={t`Check your connection and try again.`}
        />
      ) : (
        <OfferPicker
          offers={offers}
          selectedPlan={offer?.plan}
          isDisabled={isBusy || purchase.isUnconfirmed}
          onSelect={selectPlan}
        />
      )}
      {!result && (
        <Text variant="bodySm" color="secondary">
          <Trans>
            <Text variant="labelMd">Always free:</Text> one book, a chapter a day, streaks, Journal,
            Manifest, widgets, reminders, new mentors and their replies to your notes. No ads.
          </Trans>
        </Text>
      )}
      {!areTermsFixed && terms}
    </PaywallLayout>
  )
}
