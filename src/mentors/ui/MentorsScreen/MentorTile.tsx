import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useUser } from '@/session'
import { Medallion, OutlineRing, Pressable, Text, useThemeColors } from '@/ui'
import type { Mentor } from '@domain/mentors'
import { useLevelCondition } from '../useLevelCondition'

const MEDALLION_SIZE = 76
const RING_SIZE = 90

interface MentorTileProps {
  mentor: Mentor
  isLocked: boolean
  onPress: () => void
}

/** A Sage's tile sits on the inverse panel, whose heading states the unlock condition. */
export function MentorTile({ mentor, isLocked, onPress }: MentorTileProps): ReactElement {
  const { t } = useLingui()
  const colors = useThemeColors()
  const isActive = useUser().activeMentorId === mentor.id
  const condition = useLevelCondition(mentor.unlockRule)
  const { displayName, shortName, tier } = mentor
  const isSage = tier === 'sage'
  const accentColor = isSage ? 'onInverseAccent' : 'accent'
  const secondaryColor = isSage ? 'onInverseSecondary' : 'secondary'
  const unlockedStatus = isActive ? t`Your mentor` : t`Unlocked`
  const status = isLocked ? condition : unlockedStatus
  const medallion = (
    <Medallion mentorId={mentor.id} tier={tier} size={MEDALLION_SIZE} isLocked={isLocked} />
  )

  return (
    <Pressable
      role="button"
      aria-label={isLocked ? t`${displayName}, locked, ${condition}` : `${displayName}, ${status}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.medallion}>
        {isActive ? (
          <OutlineRing size={RING_SIZE} stroke={colors.text[accentColor]} strokeWidth={2}>
            {medallion}
          </OutlineRing>
        ) : (
          medallion
        )}
      </View>
      <Text variant="labelMd" color={isSage ? 'onInverse' : 'primary'} align="center">
        {shortName}
      </Text>
      {!(isSage && isLocked) && (
        <Text
          variant={isActive ? 'labelSm' : 'caption'}
          color={isActive ? accentColor : secondaryColor}
          align="center"
        >
          {status}
        </Text>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  // Three to a row, and fewer when enlarged text needs the width.
  tile: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
  medallion: { height: RING_SIZE, justifyContent: 'center' },
})
