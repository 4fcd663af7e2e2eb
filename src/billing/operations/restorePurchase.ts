import { callServer, type Session } from '@/session'

/** Returns whether the account has a subscription afterwards. Rejects with `purchase-in-use`. */
export async function restorePurchase(session: Session): Promise<boolean> {
  await session.sync.synchronize()
  const receipt = await session.services.billing.restore()
  const { proActive } = await callServer(session, 'recordEntitlement', { receipt })
  return proActive
}
