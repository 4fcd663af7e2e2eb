import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { Keyboard } from 'react-native'
import { useErrorToast } from '@/feedback'
import { readLocal, useSession } from '@/session'
import type { Book } from '@domain/books'
import { getPlanId } from '@domain/records'
import { getBookDestination } from '../operations/getBookDestination'

/** Returns a function that opens a book's plan, its questionnaire or, at the limit, the paywall. */
export function useOpenBook(): (book: Book) => void {
  const session = useSession()
  const navigation = useNavigation()
  return useMutation({
    mutationFn: (book: Book) => readLocal(session, (reader) => getBookDestination(reader, book.id)),
    onSuccess(destination, book) {
      Keyboard.dismiss()
      if (destination === 'plan') navigation.navigate('Plan', { planId: getPlanId(book.id) })
      else if (destination === 'paywall') navigation.navigate('Paywall', { reason: 'book' })
      else navigation.navigate('Questionnaire', { book })
    },
    onError: useErrorToast(),
  }).mutate
}
