import { canStartBook } from '@domain/access'
import { getPlanId } from '@domain/records'
import type { LocalReader } from '@/session'

export type BookDestination = 'plan' | 'questionnaire' | 'paywall'

export async function getBookDestination(
  { records, moment }: LocalReader,
  bookId: string,
): Promise<BookDestination> {
  if (await records.find('plan', getPlanId(bookId))) return 'plan'
  return (await canStartBook(records, moment.timestamp)) ? 'questionnaire' : 'paywall'
}
