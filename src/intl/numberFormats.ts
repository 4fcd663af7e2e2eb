import { getNumberFormatter } from './formatterCache'

export function formatNumber(value: number): string {
  return getNumberFormatter({}).format(value)
}

/** `amount` is in major units; `currencyCode` is an ISO 4217 code. */
export function formatCurrency(amount: number, currencyCode: string): string {
  return getNumberFormatter({ style: 'currency', currency: currencyCode }).format(amount)
}
