import { Trans, useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useServices } from '@/services'
import { useSessionStore } from '@/session'
import { Button, Contour, Icon, Medallion, Notice, Option, playHaptic, Screen, Text } from '@/ui'
import type { Goal } from '@domain/books'
import { AppError, hasErrorCode } from '@domain/errors'
import { selectFirstMentor } from '@domain/mentors'
import { createGuestAccount, type OnboardingChoices } from '../operations/createGuestAccount'
import { STEP_COUNT } from './StepHeading'

interface FirstMentorScreenProps {
  goals: Goal[]
  age: number
  /** Null until the user chooses: consent is never preselected. */
  aiConsent: boolean | null
  onChange: (aiConsent: boolean) => void
  onBack: () => void
}

export function FirstMentorScreen({
  goals,
  age,
  aiConsent,
  onChange,
  onBack,
}: FirstMentorScreenProps): ReactElement {
  const { t } = useLingui()
  const services = useServices()
  const sessionStore = useSessionStore()
  const { aiProviderName } = services.configuration
  const mentor = selectFirstMentor(goals)
  const creation = useMutation({
    mutationFn: (choices: OnboardingChoices) => createGuestAccount(services, sessionStore, choices),
    onError(error) {
      if (!(error instanceof AppError)) services.crashReporter.reportError(error)
      playHaptic('warning')
    },
  })

  return (
    <Screen
      navigationBar={{ onBack, steps: { current: 3, total: STEP_COUNT } }}
      contentStyle={styles.content}
      footer={
        <>
          {creation.error && <CreationNotice error={creation.error} />}
          <Button
            label={creation.isError ? t`Try again` : t`Choose a book`}
            isDisabled={aiConsent === null}
            disabledHint={t`after the AI choice`}
            isLoading={creation.isPending}
            onPress={() => creation.mutate({ goals, age, aiConsent: aiConsent === true })}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <Contour size={184} ringCount={4} innerRatio={0.68}>
          <Medallion mentorId={mentor.id} tier={mentor.tier} size={118} />
        </Contour>
        <Text variant="labelMd" color="accent">{t`Your first mentor`}</Text>
        <Text variant="displayMd" align="center" isHeading>
          {mentor.displayName}
        </Text>
        <Text variant="mentorMd" align="center">
          {mentor.introduction}
        </Text>
      </View>
      <View style={styles.disclosure}>
        <Icon name="info" size={18} color="accent" />
        <Text variant="bodySm" style={styles.disclosureText}>
          <Trans>
            <Text variant="labelMd">Mentors are AI interpretations,</Text> not the real people and
            not endorsements. They give no medical, legal or financial advice.
          </Trans>
        </Text>
      </View>
      <View role="radiogroup" aria-label={t`Use of AI`} style={styles.options}>
        <Option
          label={t`Personal plans and replies`}
          description={t`My goals, age, answers, notes and chats go to ${aiProviderName}.`}
          isSelected={aiConsent === true}
          isDisabled={creation.isPending}
          onPress={() => onChange(true)}
        />
        <Option
          label={t`No AI`}
          description={t`Standard tasks and my own words. I can change this later.`}
          isSelected={aiConsent === false}
          isDisabled={creation.isPending}
          onPress={() => onChange(false)}
        />
      </View>
    </Screen>
  )
}

function CreationNotice({ error }: { error: Error }): ReactElement {
  const { t } = useLingui()
  return hasErrorCode(error, 'offline') ? (
    <Notice
      kind="offline"
      title={t`You’re offline.`}
      message={t`Getting started needs a connection. Your choices are still here.`}
    />
  ) : (
    <Notice kind="error" message={t`We couldn’t get you started. Your choices are still here.`} />
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md, paddingBottom: theme.space.xxs },
  introduction: { flexGrow: 1, alignItems: 'center', gap: theme.space.xxs },
  disclosure: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.space.sm },
  disclosureText: { flex: 1 },
  options: { gap: theme.space.xs },
}))
