import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useServices } from '@/services'
import { useSession } from '@/session'
import { Button, IconButton, ListRow, Notice, playHaptic, showToast, Spinner } from '@/ui'
import { exportJournal } from '../operations/exportJournal'

interface ExportJournalButtonProps {
  /** `outline` is for a sheet, which would cover a toast, so it shows a failure below itself. */
  variant: 'row' | 'outline' | 'icon'
}

export function ExportJournalButton({ variant }: ExportJournalButtonProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { crashReporter } = useServices()
  const label = t`Export Journal`
  const errorMessage = t`The export didn’t finish. Your notes are safe, so try again.`
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => exportJournal(session),
    onError(error) {
      crashReporter.reportError(error)
      playHaptic('warning')
      if (variant !== 'outline') showToast({ message: errorMessage })
    },
  })
  const spinner = isPending ? <Spinner size={20} label={t`Preparing your export`} /> : undefined

  switch (variant) {
    case 'icon':
      if (spinner) return <View style={styles.spinner}>{spinner}</View>
      return <IconButton icon="share" iconSize={20} label={label} onPress={mutate} />
    case 'row':
      return (
        <ListRow
          icon="share"
          title={label}
          description={t`Every note and reply, as a Markdown file`}
          trailing={spinner}
          isDisabled={isPending}
          onPress={mutate}
        />
      )
    case 'outline':
      return (
        <>
          <Button
            variant="outline"
            icon="share"
            label={label}
            isLoading={isPending}
            onPress={mutate}
          />
          {isError && <Notice kind="error" message={errorMessage} />}
        </>
      )
  }
}

const styles = StyleSheet.create((theme) => ({
  spinner: { alignItems: 'center', width: theme.componentSize.minTouchTarget },
}))
