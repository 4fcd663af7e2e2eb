import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, IconButton, playHaptic, Screen, space, Text } from '@/ui'
import { MAX_AGE, MIN_AGE } from '@domain/api'
import { AgeDial } from './AgeDial'
import { STEP_COUNT, StepHeading } from './StepHeading'

/** The approximate height of everything but the dial. */
const RESERVED_HEIGHT = 430
const MIN_DIAL_SIZE = 170

interface AgeScreenProps {
  age: number
  onChange: (age: number) => void
  onBack: () => void
  onContinue: () => void
}

export function AgeScreen({ age, onChange, onBack, onContinue }: AgeScreenProps): ReactElement {
  const { t } = useLingui()
  const { width, height } = useWindowDimensions()
  const dialSize = Math.max(Math.min(width - space.xxl, height - RESERVED_HEIGHT), MIN_DIAL_SIZE)

  function changeAge(nextAge: number): void {
    if (nextAge === age || nextAge < MIN_AGE || nextAge > MAX_AGE) return
    playHaptic('selection')
    onChange(nextAge)
  }

  return (
    <Screen
      navigationBar={{ onBack, steps: { current: 2, total: STEP_COUNT } }}
      footer={<Button label={t`Continue`} onPress={onContinue} />}
    >
      <StepHeading
        title={t`How many rings have you grown?`}
        message={t`Turn the dial to your age. It helps us ask the right questions.`}
      />
      <View style={styles.dial}>
        <AgeDial size={dialSize} age={age} onChange={changeAge} />
      </View>
      <View style={styles.stepper}>
        <IconButton
          variant="outline"
          icon="minus"
          label={t`One year younger`}
          isDisabled={age === MIN_AGE}
          onPress={() => changeAge(age - 1)}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <Text variant="numeral">{age}</Text>
          <Text variant="caption" color="secondary">{t`years old`}</Text>
        </View>
        <IconButton
          variant="outline"
          icon="plus"
          label={t`One year older`}
          isDisabled={age === MAX_AGE}
          onPress={() => changeAge(age + 1)}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  dial: { alignItems: 'center', marginHorizontal: -theme.space.screenGutter },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -theme.space.md,
  },
  value: { alignItems: 'center', minWidth: 160 },
}))
