import { t } from '@lingui/core/macro'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { deleteNote } from '@/notes'
import type { Session } from '@/session'
import { hideToast, showToast } from '@/ui'
import type { Note } from '@domain/records'

/**
 * The `version` of each note that the user deleted. A version stays here after its deletion, as a
 * list in the background still holds the note. A note that the server restores has another version.
 */
export const useHiddenNoteVersions = create<string[]>(() => [])

function setNoteHidden({ version }: Note, isHidden: boolean): void {
  useHiddenNoteVersions.setState(
    (versions) => (isHidden ? [...versions, version] : versions.filter((item) => item !== version)),
    true,
  )
}

/**
 * Hides the note at once, and deletes it when its Undo toast expires or is replaced, or when the
 * app goes to the background. Until then nothing is written, so an undone note keeps its reply.
 */
export function deleteNoteWithUndo(
  session: Session,
  note: Note,
  onError: (error: unknown) => void,
): void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') hideToast()
  })

  function undoDeletion(): void {
    subscription.remove()
    setNoteHidden(note, false)
  }

  function commitDeletion(): void {
    subscription.remove()
    deleteNote(session, note).catch((error: unknown) => {
      setNoteHidden(note, false)
      onError(error)
    })
  }

  setNoteHidden(note, true)
  showToast({
    message: t`Note deleted`,
    action: { label: t`Undo`, onPress: undoDeletion },
    onDismiss: commitDeletion,
  })
}
