import { useLingui } from '@lingui/react/macro'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useSession } from '@/session'
import { Notice } from '@/ui'
import { unsavedNoteQuery } from '../operations/findUnsavedNote'

export function UnsavedNoteNotice(): ReactNode {
  const { t } = useLingui()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { data: params } = useQuery({ ...unsavedNoteQuery(useSession()), enabled: isFocused })
  if (!params) return null

  return (
    <Notice
      icon="edit-2"
      message={t`You started a note and didn’t save it. Your words are still here.`}
      action={{
        label: t`Open the draft`,
        onPress: () => navigation.navigate('NoteEditor', params),
      }}
    />
  )
}
