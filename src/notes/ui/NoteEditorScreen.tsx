import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { getNewNoteDraftKey, getNoteEditDraftKey } from '@/data'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Button, CrisisCard, EmptyState, Screen, showToast, Text, TextLink } from '@/ui'
import { getNoteTarget, type NoteTarget } from '@domain/notes'
import { detectCrisisLanguage } from '@domain/safety'
import { editNote, noteEditQuery } from '../operations/editNote'
import { noteSubjectQuery } from '../operations/getNoteSubject'
import { saveNote } from '../operations/saveNote'
import { NoteDraftField, NoteDraftProvider, NoteSubmitButton, useNoteDraft } from './NoteDraft'

function UndoChangesLink(): ReactNode {
  const { t } = useLingui()
  const draft = useNoteDraft()
  if (!draft.isChanged) return null

  function undoChanges(): void {
    const typedText = draft.value
    void draft.clear()
    showToast({
      message: t`Changes undone.`,
      action: { label: t`Redo`, onPress: () => draft.setValue(typedText) },
    })
  }

  return <TextLink color="primary" label={t`Undo changes`} onPress={undoChanges} />
}

interface NoteFormProps {
  target: NoteTarget
  isEditing: boolean
  onSave: (text: string) => Promise<void>
}

function NoteForm({ target, isEditing, onSave }: NoteFormProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { data: subject } = useQuery(noteSubjectQuery(useSession(), target))
  const [needsSupport, setNeedsSupport] = useState(false)

  async function saveAndClose(text: string): Promise<void> {
    await onSave(text)
    if (detectCrisisLanguage(text)) setNeedsSupport(true)
    else navigation.goBack()
  }

  if (needsSupport) {
    return (
      <Screen
        navigationBar={{ onClose: navigation.goBack, caption: t`Your note is saved` }}
        contentStyle={styles.content}
      >
        <CrisisCard />
      </Screen>
    )
  }
  return (
    <Screen
      navigationBar={{ onClose: navigation.goBack, action: isEditing && <UndoChangesLink /> }}
      contentStyle={styles.content}
      footer={<NoteSubmitButton label={t`Save note`} onSubmit={saveAndClose} />}
    >
      <Text variant="labelMd" color="accent">
        {isEditing ? t`Edit note` : t`New note`}
      </Text>
      <Text variant="titleLg" isHeading style={styles.subject}>
        {subject}
      </Text>
      <NoteDraftField label={t`Your note`} placeholder={t`One line is enough.`} autoFocus />
    </Screen>
  )
}

function ExistingNoteEditor({ noteId }: { noteId: string }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const { data: note } = useQuery(noteEditQuery(session, noteId))

  if (note === undefined) return <Screen />
  if (note === null) {
    return (
      <Screen footer={<Button label={t`Go back`} onPress={navigation.goBack} />}>
        <EmptyState icon="feather" title={t`This note was deleted`} />
      </Screen>
    )
  }
  return (
    <NoteDraftProvider draftKey={getNoteEditDraftKey(noteId)} initialText={note.text}>
      <NoteForm
        target={getNoteTarget(note)}
        isEditing
        onSave={(text) => editNote(session, note, text)}
      />
    </NoteDraftProvider>
  )
}

export function NoteEditorScreen({ route: { params } }: RouteProps<'NoteEditor'>): ReactElement {
  const session = useSession()
  if ('noteId' in params) return <ExistingNoteEditor noteId={params.noteId} />
  const { target } = params
  return (
    <NoteDraftProvider draftKey={getNewNoteDraftKey(target)}>
      <NoteForm
        target={target}
        isEditing={false}
        onSave={(text) => saveNote(session, target, text)}
      />
    </NoteDraftProvider>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.xxs, paddingTop: theme.space.xs },
  subject: { marginBottom: theme.space.sm },
}))
