import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour, Medallion, Reveal, Text } from '@/ui'
import type { Mentor } from '@domain/mentors'

const MAX_MEDALLION_SIZE = 132
/** Keeps a sheet's buttons on the screen of a small phone. */
const MEDALLION_HEIGHT_RATIO = 0.155

interface MentorProfileProps {
  mentor: Mentor
  /** The line above the name. */
  caption: string
  isLocked?: boolean
  /** Springs the medallion in. */
  isCelebrated?: boolean
  children: ReactNode
}

/** The centred top of a sheet about one mentor, in the colour of the stat that unlocks them. */
export function MentorProfile({
  mentor,
  caption,
  isLocked = false,
  isCelebrated = false,
  children,
}: MentorProfileProps): ReactElement {
  const { stat } = mentor.unlockRule
  const size = Math.min(useWindowDimensions().height * MEDALLION_HEIGHT_RATIO, MAX_MEDALLION_SIZE)
  return (
    <View style={styles.profile}>
      <Reveal effect={isCelebrated ? 'spring' : 'fade'}>
        <Contour
          size={size * (isCelebrated ? 1.7 : 1.5)}
          ringCount={isCelebrated ? 7 : 5}
          color={stat}
        >
          <Medallion mentorId={mentor.id} tier={mentor.tier} size={size} isLocked={isLocked} />
        </Contour>
      </Reveal>
      <View>
        <Text variant="labelMd" color={stat} align="center">
          {caption}
        </Text>
        <Text variant="displayMd" align="center" isHeading>
          {mentor.displayName}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  profile: { alignItems: 'center', gap: theme.space.xs, marginTop: -theme.space.xs },
}))
