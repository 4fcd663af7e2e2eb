import { useLingui } from '@lingui/react/macro'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { AiConsentSheet } from '@/mentors'
import { useDraft } from '@/notes'
import type { StackNavigation } from '@/routes'
import { useSession, useUser } from '@/session'
import { BookCover, Button, CrisisCard, Notice, Screen, Text, TextLink } from '@/ui'
import { LIFE_QUESTION_ID } from '@domain/plans'
import { type Answer, getPlanId, type Questionnaire } from '@domain/records'
import { detectCrisisLanguage } from '@domain/safety'
import { isWithinLimit, SHORT_TEXT_LIMIT } from '@domain/text'
import { type AnswersDraft, getAnswersDraftKey } from '../../operations/answersDraft'
import { generatePlanMutation } from '../../operations/generatePlan'
import { QuestionPage } from './QuestionPage'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

export function QuestionnaireForm({
  questionnaire,
}: {
  questionnaire: Questionnaire
}): ReactElement {
  const { t } = useLingui()
  const { book, questions } = questionnaire
  const navigation = useNavigation<StackNavigation>()
  const { aiConsent } = useUser()
  const { mutate: generatePlan } = useMutation(generatePlanMutation(useSession(), book.id))
  const draft = useDraft<AnswersDraft>(getAnswersDraftKey(book.id), {
    questionIndex: 0,
    answers: questionnaire.answers,
  })
  const [isSupportShown, setIsSupportShown] = useState(false)
  const [isAskingConsent, setIsAskingConsent] = useState(false)

  const { questionIndex, answers } = draft.value
  const question = questions[questionIndex]!
  const questionNumber = questionIndex + 1
  const questionCount = questions.length
  const isLast = questionNumber === questionCount
  const value = answers.find(({ questionId }) => questionId === question.id)?.value ?? ''
  const isEmpty = String(value).trim() === ''
  const typedText = question.kind === 'text' ? String(value) : ''
  const isValid = !isEmpty && isWithinLimit(typedText, SHORT_TEXT_LIMIT)

  // The back button, Android's back and the iOS swipe all return to the previous page.
  usePreventRemove(questionIndex > 0, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action)
    else if (isSupportShown) setIsSupportShown(false)
    else draft.setValue({ answers, questionIndex: questionIndex - 1 })
  })

  function changeAnswer(nextValue: Answer['value']): void {
    const otherAnswers = answers.filter(({ questionId }) => questionId !== question.id)
    const answer = { questionId: question.id, value: nextValue }
    draft.setValue({ questionIndex, answers: [...otherAnswers, answer] })
  }

  function advance(): void {
    setIsSupportShown(false)
    if (!isLast) return draft.setValue({ answers, questionIndex: questionIndex + 1 })
    generatePlan({ useFallback: false })
    navigation.replace('Plan', { planId: getPlanId(book.id) })
  }

  /** Runs `onAccepted`, unless the answer calls for the support message first. */
  function checkAnswer(onAccepted: () => void): void {
    Keyboard.dismiss()
    if (!isSupportShown && detectCrisisLanguage(typedText)) setIsSupportShown(true)
    else onAccepted()
  }

  if (!draft.isLoaded) return <Screen />
  if (isSupportShown) {
    return (
      <Screen
        navigationBar={{ onBack: navigation.goBack }}
        footer={<Button variant="outline" label={t`Continue when ready`} onPress={advance} />}
      >
        <CrisisCard />
      </Screen>
    )
  }

  const submitLabel = aiConsent ? t`Make my plan` : t`Use the standard plan`
  return (
    <Screen
      // A new page starts scrolled to the top.
      key={question.id}
      navigationBar={{
        onBack: navigation.goBack,
        steps: { current: questionNumber, total: questionCount },
        action: isEmpty && question.id !== LIFE_QUESTION_ID && (
          <TextLink label={t`Skip`} color="primary" onPress={advance} />
        ),
      }}
      contentStyle={styles.content}
      footer={
        <View>
          <Button
            label={isLast ? submitLabel : t`Next`}
            isDisabled={!isValid}
            onPress={() => checkAnswer(advance)}
          />
          {isLast && !aiConsent && (
            <Button
              variant="text"
              label={t`Make it personal with AI`}
              isDisabled={!isValid && !isEmpty}
              onPress={() => checkAnswer(() => setIsAskingConsent(true))}
            />
          )}
        </View>
      }
    >
      <View style={styles.book}>
        <BookCover book={book} width={32} />
        <View style={styles.bookText}>
          <Text variant="labelMd" numberOfLines={2}>
            {book.title}
          </Text>
          <Text
            variant="caption"
            color="secondary"
          >{t`Question ${questionNumber} of ${questionCount}`}</Text>
        </View>
      </View>
      {Boolean(draft.error) && (
        <Notice
          kind="error"
          message={t`This answer couldn’t be saved on your phone. Free some space, then change it to save again.`}
        />
      )}
      <QuestionPage question={question} value={value} onChange={changeAnswer} />
      <AiConsentSheet
        isOpen={isAskingConsent}
        purpose="plan"
        onAccept={() => {
          setIsAskingConsent(false)
          advance()
        }}
        onClose={() => setIsAskingConsent(false)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.xl, paddingTop: theme.space.sm, paddingBottom: theme.space.sm },
  book: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  bookText: { flex: 1 },
}))
