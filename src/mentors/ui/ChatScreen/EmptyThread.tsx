import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Contour, EmptyState } from '@/ui'
import type { Mentor } from '@domain/mentors'
import { MentorMedallion } from '../MentorMedallion'
import { AiDisclosureText } from './AiDisclosure'
import { useNeedsTaskText } from './useNeedsTaskText'

interface EmptyThreadProps {
  mentor: Mentor
  needsTask: boolean
}

export function EmptyThread({ mentor, needsTask }: EmptyThreadProps): ReactElement {
  const { t } = useLingui()
  const needsTaskText = useNeedsTaskText(mentor)
  const { title, message } = needsTask
    ? needsTaskText
    : { title: t`What’s on your mind?`, message: mentor.description }
  return (
    <ScrollView keyboardDismissMode="interactive" contentContainerStyle={styles.content}>
      <EmptyState
        illustration={
          <Contour size={196} ringCount={5} innerRatio={0.64}>
            <MentorMedallion mentorId={mentor.id} size={116} />
          </Contour>
        }
        title={title}
        message={message}
      >
        {!needsTask && <AiDisclosureText mentor={mentor} />}
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1, paddingHorizontal: theme.space.screenGutter },
}))
