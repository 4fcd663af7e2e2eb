import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import {
  type ComponentProps,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useRef,
} from 'react'
import { getErrorMessage } from '@/intl'
import { useServices } from '@/services'
import { Button, NoteField, Notice, playHaptic } from '@/ui'
import { AppError } from '@domain/errors'
import { extendsStem, isWithinLimit, NOTE_LIMIT } from '@domain/text'
import { type Draft, useDraft } from '../operations/useDraft'

type NoteDraft = Draft<string> & { stem: string | null }

const NoteDraftContext = createContext<NoteDraft | null>(null)

export function useNoteDraft(): NoteDraft {
  const draft = use(NoteDraftContext)
  if (!draft) throw new Error('useNoteDraft was called outside NoteDraftProvider')
  return draft
}

interface NoteDraftProviderProps {
  draftKey: string
  /** The opening words that pre-fill a new note. */
  stem?: string | null
  initialText?: string
  children: ReactNode
}

/** Holds a note being written. A keystroke renders its field and button, and not `children`. */
export function NoteDraftProvider({
  draftKey,
  stem = null,
  initialText = stem ? `${stem} ` : '',
  children,
}: NoteDraftProviderProps): ReactElement {
  const draft = useDraft(draftKey, initialText)
  return <NoteDraftContext value={{ ...draft, stem }}>{children}</NoteDraftContext>
}

type NoteDraftFieldProps = Pick<
  ComponentProps<typeof NoteField>,
  'label' | 'placeholder' | 'autoFocus' | 'minHeight'
>

export function NoteDraftField(props: NoteDraftFieldProps): ReactNode {
  const { t } = useLingui()
  const draft = useNoteDraft()
  if (!draft.isLoaded) return null
  return (
    <NoteField
      {...props}
      value={draft.value}
      onChangeText={draft.setValue}
      stem={draft.stem}
      maxLength={NOTE_LIMIT.maxGraphemes}
      error={
        draft.error
          ? t`This phone couldn’t store your draft. Keep this page open and free some space.`
          : undefined
      }
    />
  )
}

interface NoteSubmitButtonProps {
  label: string
  /** Allows submitting with no note, in which case `text` is empty. */
  isNoteOptional?: boolean
  onSubmit: (text: string) => Promise<void>
}

/** Submits the draft once. After a failure it shows why, and the text stays in the field. */
export function NoteSubmitButton({
  label,
  isNoteOptional = false,
  onSubmit,
}: NoteSubmitButtonProps): ReactElement {
  const { crashReporter } = useServices()
  const draft = useNoteDraft()
  // A second tap can arrive before the render that follows the first.
  const isSubmitted = useRef(false)
  const submission = useMutation({
    mutationFn: onSubmit,
    onError(error) {
      isSubmitted.current = false
      if (!(error instanceof AppError)) crashReporter.reportError(error)
      playHaptic('warning')
    },
  })
  const text = draft.value.trim()
  const canSubmit =
    isWithinLimit(text, NOTE_LIMIT) && (isNoteOptional || extendsStem(text, draft.stem))

  function submit(): void {
    if (isSubmitted.current || !draft.isLoaded) return
    isSubmitted.current = true
    submission.mutate(text)
  }

  return (
    <>
      {submission.isError && <Notice kind="error" message={getErrorMessage(submission.error)} />}
      <Button label={label} isDisabled={!canSubmit} onPress={submit} />
    </>
  )
}
