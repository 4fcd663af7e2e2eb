import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SignInSheet } from '@/account'
import { Button, InteractiveSlice, Screen, Stamp, Text } from '@/ui'
import { FULL_ACCESS_DAYS } from '@domain/access'
import { useTilt } from './useTilt'

const RING_COUNT = 36
/** The approximate height of the text, the footer and the safe areas. */
const RESERVED_HEIGHT = 452
const MIN_SLICE_SIZE = 140

export function WelcomeScreen({ onBegin }: { onBegin: () => void }): ReactElement {
  const { t } = useLingui()
  const { width, height } = useWindowDimensions()
  const [isSigningIn, setIsSigningIn] = useState(false)
  const tilt = useTilt()
  const sliceSize = Math.max(Math.min(width * 1.08, height - RESERVED_HEIGHT), MIN_SLICE_SIZE)

  return (
    <Screen
      hasGutter={false}
      footer={
        <View>
          <Button label={t`Begin`} onPress={onBegin} />
          <Button
            variant="text"
            label={t`I already have an account`}
            onPress={() => setIsSigningIn(true)}
          />
        </View>
      }
    >
      <View style={styles.illustration}>
        <View style={{ transform: [{ translateX: sliceSize * 0.2 }] }}>
          <InteractiveSlice size={sliceSize} ringCount={RING_COUNT} tilt={tilt} />
        </View>
      </View>
      <View style={styles.text}>
        <View style={styles.brand}>
          <Stamp size={28} />
          <Text variant="titleMd" color="accent">
            Heartwood
          </Text>
        </View>
        <Text variant="displayLg" isHeading>
          {t`Pick a good book.`}
          {'\n'}
          <Text variant="displayLg" isItalic>{t`Now live it.`}</Text>
        </Text>
        <Text color="secondary">{t`A few small things to do each day, drawn from its ideas and fitted to your life.`}</Text>
        <Text
          variant="caption"
          color="secondary"
        >{t`${FULL_ACCESS_DAYS} days of full access. No card, no form.`}</Text>
      </View>
      <SignInSheet isOpen={isSigningIn} onClose={() => setIsSigningIn(false)} />
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  illustration: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  text: {
    gap: theme.space.xs,
    marginBottom: -theme.space.xs,
    paddingHorizontal: theme.space.screenGutter,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
}))
