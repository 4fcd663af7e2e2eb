import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { NoteField, Option, Text, useAnnouncement } from '@/ui'
import { LIFE_QUESTION_ID } from '@domain/plans'
import type { Answer, Question } from '@domain/records'
import { SHORT_TEXT_LIMIT } from '@domain/text'
import { toggleOption } from './toggleOption'

/** A longer question is set smaller, so that its options stay on screen. */
const MAX_DISPLAY_LENGTH = 64

interface QuestionPageProps {
  question: Question
  value: Answer['value']
  onChange: (value: Answer['value']) => void
}

export function QuestionPage({ question, value, onChange }: QuestionPageProps): ReactElement {
  const { t } = useLingui()
  const { id, text, kind, options } = question
  const selectedOptions = [value].flat().filter(Boolean)
  const isMulti = kind === 'multi'
  useAnnouncement(text)

  function getHint(): string {
    if (id === LIFE_QUESTION_ID) return t`Choose any. Your tasks will only mention what you pick.`
    return isMulti ? t`Choose any that fit.` : t`Pick the one that is closest.`
  }

  return (
    <View style={styles.page}>
      <Text variant={text.length > MAX_DISPLAY_LENGTH ? 'titleLg' : 'displayMd'} isHeading>
        {text}
      </Text>
      {kind === 'text' ? (
        <NoteField
          label={t`Your answer`}
          placeholder={t`A line is enough`}
          appearance="outline"
          minHeight={88}
          maxLength={SHORT_TEXT_LIMIT.maxGraphemes}
          value={String(value)}
          onChangeText={onChange}
        />
      ) : (
        <>
          <Text color="secondary">{getHint()}</Text>
          <View role={isMulti ? 'group' : 'radiogroup'} aria-label={text} style={styles.options}>
            {options.map((option) => (
              <Option
                key={option}
                kind={isMulti ? 'checkbox' : 'radio'}
                label={option}
                isSelected={selectedOptions.includes(option)}
                onPress={() => onChange(isMulti ? toggleOption(selectedOptions, option) : option)}
              />
            ))}
          </View>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  page: { flexGrow: 1, gap: theme.space.sm },
  options: { flexGrow: 1, justifyContent: 'flex-end', gap: theme.space.xs },
}))
