import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import type { Offer } from '@/services'
import type { Session } from '@/session'
import { AppError } from '@domain/errors'

/** Returns at least one offer, with the yearly one first. */
export async function getOffers({ services }: Session): Promise<Offer[]> {
  const offers = await services.billing.getOffers()
  if (offers.length === 0) throw new AppError('purchase-failed', 'The store returned no offers')
  return ['yearly', 'monthly'].flatMap((plan) => offers.filter((offer) => offer.plan === plan))
}

export function offersQuery(session: Session): UseQueryOptions<Offer[]> {
  return queryOptions<Offer[]>({
    queryKey: ['offers'],
    queryFn: () => getOffers(session),
    // Prices come from the store, once for each opening of the Paywall.
    gcTime: 0,
    meta: { recordTypes: [] },
    throwOnError: false,
  })
}
