export interface Helpline {
  /** Digits only, for a `tel:` or `sms:` link. */
  phoneNumber: string
  displayNumber: string
  /** Whether `phoneNumber` also takes text messages. */
  canText: boolean
}

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com'

const LIFELINE_988: Helpline = { phoneNumber: '988', displayNumber: '988', canText: true }
const SAMARITANS: Helpline = { phoneNumber: '116123', displayNumber: '116 123', canText: false }

const HELPLINES_BY_REGION = new Map<string, Helpline>([
  ['US', LIFELINE_988],
  ['CA', LIFELINE_988],
  ['GB', SAMARITANS],
  ['IE', SAMARITANS],
  ['AU', { phoneNumber: '131114', displayNumber: '13 11 14', canText: false }],
])

/** `regionCode` is ISO 3166-1 alpha-2. On null, offer `HELPLINE_DIRECTORY_URL`. */
export function getHelpline(regionCode: string | null): Helpline | null {
  return HELPLINES_BY_REGION.get(regionCode?.toUpperCase() ?? '') ?? null
}
