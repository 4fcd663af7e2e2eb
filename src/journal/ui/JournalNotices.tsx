import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice } from '@/feedback'
import { UnsavedNoteNotice } from '@/notes'
import { useSyncStatus } from '@/session'
import { Notice } from '@/ui'

export function JournalNotices(): ReactElement {
  const { t } = useLingui()
  const isDownloading = useSyncStatus((status) => status.historyProgress !== null)
  return (
    <View style={styles.notices}>
      <OfflineNotice />
      <UnsavedNoteNotice />
      {isDownloading && <Notice icon="download-cloud" message={t`More notes are on their way.`} />}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({ notices: { gap: theme.space.xs } }))
