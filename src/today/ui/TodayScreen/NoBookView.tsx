import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { usePlanPolling } from '@/plans'
import { BookCover, Button, Contour, EmptyState, Seal } from '@/ui'
import type { Plan } from '@domain/records'

/** `plan` is the latest book, which is finished, stopped or not yet generated. */
export function NoBookView({ plan }: { plan: Plan | null }): ReactElement {
  const { t } = useLingui()
  const { hasTimedOut } = usePlanPolling(plan)
  if (!plan) {
    return (
      <EmptyState
        icon="book-open"
        title={t`Start with a book`}
        message={t`Choose one, answer a few questions, and your first tasks will be here today.`}
      />
    )
  }

  const { chapterCount } = plan
  const isFinished = plan.finishedOn !== null
  const texts = {
    generating: {
      title: t`Your plan is on its way`,
      message: t`We’re fitting the book to your days. This usually takes less than a minute.`,
    },
    failed: {
      title: t`Your plan didn’t come through`,
      message: t`Your answers are saved, so there is nothing to type again.`,
    },
    ready: isFinished
      ? {
          title: t`You lived the whole book`,
          message: t`${plural(chapterCount, { one: '# chapter', other: '# chapters' })}, and every note is in your Journal. Your practices carry on.`,
        }
      : {
          title: t`Between books`,
          message: t`Your notes are in your Journal, and this book will keep your place.`,
        },
  }

  return (
    <EmptyState
      {...texts[hasTimedOut ? 'failed' : plan.status]}
      illustration={
        <Contour
          size={264}
          ringCount={isFinished ? 12 : 5}
          variant={isFinished ? 'solid' : 'dotted'}
        >
          <View>
            <BookCover book={plan.book} width={92} />
            {isFinished && (
              <View style={styles.seal}>
                <Seal size={66} ringCount={5} />
              </View>
            )}
          </View>
        </Contour>
      }
    />
  )
}

export function NoBookActions({
  plan,
  canSeal,
}: {
  plan: Plan | null
  canSeal: boolean
}): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  // Seal Day is the primary action when a check-off allows it.
  const variant = canSeal ? 'outline' : 'primary'
  const searchBooks = (): void => navigation.navigate('BookSearch')
  if (!plan) return <Button variant={variant} label={t`Choose a book`} onPress={searchBooks} />

  const params = { planId: plan.id }
  const openPlan = (): void => navigation.navigate('Plan', params)
  if (plan.status !== 'ready') {
    return (
      <>
        <Button variant={variant} label={t`See your plan`} onPress={openPlan} />
        <Button variant="text" label={t`Choose another book`} onPress={searchBooks} />
      </>
    )
  }
  return (
    <>
      <Button variant={variant} label={t`Choose the next book`} onPress={searchBooks} />
      {plan.finishedOn ? (
        <Button
          variant="text"
          label={t`Look back on this book`}
          onPress={() => navigation.navigate('BookCompletion', params)}
        />
      ) : (
        <Button variant="text" label={t`Return to this book`} onPress={openPlan} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ seal: { position: 'absolute', right: -28, bottom: -22 } })
