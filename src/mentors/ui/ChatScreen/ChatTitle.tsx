import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/ui'
import type { Mentor } from '@domain/mentors'
import { MentorMedallion } from '../MentorMedallion'

/** The bar does not scroll, so its text leaves room for the thread at large font sizes. */
const MAX_FONT_SCALE = 1.3

export function ChatTitle({ mentor }: { mentor: Mentor }): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.title}>
      <MentorMedallion mentorId={mentor.id} size={40} />
      <View style={styles.names}>
        <Text variant="titleSm" maxFontSizeMultiplier={MAX_FONT_SCALE} isHeading>
          {mentor.displayName}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t`AI interpretation`}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  names: { flex: 1 },
}))
