import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { getErrorMessage } from '@/intl'
import { useSession } from '@/session'
import { Button, Notice, Option, playHaptic, Sheet, showToast } from '@/ui'
import { reportMessage, type ReportReason } from '../operations/reportMessage'

interface ReportMessageSheetProps {
  /** The sheet is open while this is set. */
  messageId: string | null
  onClose: () => void
}

export function ReportMessageSheet({ messageId, onClose }: ReportMessageSheetProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const [reason, setReason] = useState<ReportReason | null>(null)
  const report = useMutation({
    mutationFn: (request: { messageId: string; reason: ReportReason }) =>
      reportMessage(session, request.messageId, request.reason),
    onSuccess() {
      closeSheet()
      showToast({ message: t`Reported. Thank you for telling us.` })
    },
    onError: () => playHaptic('warning'),
  })
  const reasons: [ReportReason, string][] = [
    ['harmful', t`It was hurtful or unsafe`],
    ['advice', t`It gave medical, legal or money advice`],
    ['inaccurate', t`It was wrong or made no sense`],
    ['other', t`Something else`],
  ]

  function closeSheet(): void {
    setReason(null)
    report.reset()
    onClose()
  }

  return (
    <Sheet
      isOpen={messageId !== null}
      onClose={closeSheet}
      title={t`Report this message`}
      message={t`The Heartwood team will see this one message and your reason.`}
      actions={
        <>
          <Button
            label={t`Send report`}
            isDisabled={reason === null}
            isLoading={report.isPending}
            onPress={() => messageId && reason && report.mutate({ messageId, reason })}
          />
          <Button variant="text" label={t`Cancel`} onPress={closeSheet} />
        </>
      }
    >
      <View role="radiogroup" aria-label={t`Reason`} style={styles.options}>
        {reasons.map(([value, label]) => (
          <Option
            key={value}
            label={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      {report.isError && <Notice kind="error" message={getErrorMessage(report.error)} />}
    </Sheet>
  )
}

const styles = StyleSheet.create((theme) => ({
  options: { gap: theme.space.xs, paddingTop: theme.space.xs },
}))
