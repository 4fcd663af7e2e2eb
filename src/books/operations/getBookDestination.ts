import type { LocalReader } from '@/session'
import { canStartBook } from '@domain/access'
import { getPlanId } from '@domain/records'

export type BookDestination = 'plan' | 'questionnaire' | 'paywall'

export async function getBookDestination(
  { records, moment }: LocalReader,
  bookId: string,
): Promise<BookDestination> {
  if (await records.find('plan', getPlanId(bookId))) return 'plan'
  return (await canStartBook(records, moment.timestamp)) ? 'questionnaire' : 'paywall'
}
