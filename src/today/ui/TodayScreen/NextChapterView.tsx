import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour, OutlineRing, Text, TextLink, useThemeColors } from '@/ui'
import type { PlanChapter } from '@domain/today'

interface NextChapterViewProps extends PlanChapter {
  /** False when the date's chapter allowance is used. */
  canOpen: boolean
}

export function NextChapterView({ plan, chapter, canOpen }: NextChapterViewProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const colors = useThemeColors()
  const bookTitle = plan.book.title
  const { order } = chapter
  const taskCount = chapter.taskIds.length
  const tasks = plural(taskCount, {
    2: 'Two small tasks',
    3: 'Three small tasks',
    other: '# small tasks',
  })

  return (
    <View style={styles.view}>
      <OutlineRing size={160} stroke={colors.text.accent} isDotted>
        <Contour size={136} ringCount={4} innerRatio={0.6}>
          <Text variant="displayLg">{order}</Text>
        </Contour>
      </OutlineRing>
      <TextLink
        label={t`${bookTitle} · Chapter ${order}`}
        onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      />
      <Text variant="titleLg" align="center" isHeading style={styles.title}>
        {chapter.title}
      </Text>
      <Text variant="bodySm" color="secondary" align="center">
        {canOpen ? t`${tasks}, ready when you are.` : t`${tasks}, waiting for tomorrow.`}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: -theme.space.xs, marginBottom: theme.space.xxs },
}))
