import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour, Text } from '@/ui'
import type { Mentor } from '@domain/mentors'
import { MentorMedallion } from '../MentorMedallion'

export function AiDisclosureText({ mentor: { displayName } }: { mentor: Mentor }): ReactElement {
  const { t } = useLingui()
  return (
    <Text variant="caption" color="secondary" align="center">
      {t`Written by AI in the manner of ${displayName}.`}
      {'\n'}
      {t`No medical, legal or financial advice.`}
    </Text>
  )
}

/** The start of a thread. */
export function AiDisclosure({ mentor }: { mentor: Mentor }): ReactElement {
  return (
    <View style={styles.disclosure}>
      <Contour size={116} ringCount={4} innerRatio={0.68}>
        <MentorMedallion mentorId={mentor.id} size={74} />
      </Contour>
      <AiDisclosureText mentor={mentor} />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  disclosure: { alignItems: 'center', gap: theme.space.xs, paddingTop: theme.space.md },
}))
