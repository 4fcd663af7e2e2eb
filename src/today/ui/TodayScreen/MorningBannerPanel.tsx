import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { MentorMedallion, ReportMessageButton } from '@/mentors'
import { InversePanel, Text } from '@/ui'
import { getMentor } from '@domain/mentors'
import { collapseWhitespace, truncateText } from '@domain/text'
import type { MorningBanner } from '../../operations/getToday'

const MAX_QUOTE_GRAPHEMES = 160

export function MorningBannerPanel({ banner }: { banner: MorningBanner }): ReactElement {
  const { t } = useLingui()
  const { mentorLine } = banner
  const quote = banner.quote && truncateText(collapseWhitespace(banner.quote), MAX_QUOTE_GRAPHEMES)
  const mentorName = mentorLine ? getMentor(mentorLine.mentorId).shortName : ''

  return (
    <InversePanel style={styles.panel}>
      {quote ? (
        <View style={styles.quote}>
          <Text variant="labelSm" color="onInverseAccent">
            {banner.isSealNote ? t`Last night you wrote` : t`Yesterday you wrote`}
          </Text>
          <Text variant="readerLg" color="onInverse">{t`“${quote}”`}</Text>
        </View>
      ) : null}
      {mentorLine && (
        <View style={styles.mentorRow}>
          <MentorMedallion mentorId={mentorLine.mentorId} size={32} />
          <Text variant="mentorSm" color="onInverseSecondary" style={styles.mentorLine}>
            {`${mentorLine.text}  `}
            <Text variant="caption" color="onInverseAccent">{t`${mentorName}\u00A0·\u00A0AI`}</Text>
          </Text>
          {mentorLine.messageId ? (
            <View style={styles.report}>
              <ReportMessageButton messageId={mentorLine.messageId} color="onInverseSecondary" />
            </View>
          ) : null}
        </View>
      )}
    </InversePanel>
  )
}

const styles = StyleSheet.create((theme) => ({
  panel: { gap: theme.space.sm },
  quote: { gap: theme.space.xxs },
  mentorRow: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  mentorLine: { flex: 1 },
  report: { marginHorizontal: -theme.space.md },
}))
