import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { formatTimeOfDay } from '@/intl'
import { useSession } from '@/session'
import { Button, SegmentedControl, Sheet } from '@/ui'
import { DEFAULT_REMINDER_TIME, enableReminders } from '../operations/enableReminders'
import { reminderOfferQuery } from '../operations/getReminderOffer'
import { updateReminderSettings } from '../operations/updateReminderSettings'
import { useReminderPermission } from '../operations/useReminderPermission'
import { PermissionNotice } from './PermissionNotice'
import { ReminderPreview } from './ReminderPreview'

const SUGGESTED_TIMES = [DEFAULT_REMINDER_TIME, '12:30', '20:00']

/** Offers a reminder once, after the first seal, while the screen that renders it is focused. */
export function ReminderOfferSheet(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const isFocused = useIsFocused()
  const permission = useReminderPermission()
  const { data: offer } = useQuery(reminderOfferQuery(session))
  const [time, setTime] = useState(DEFAULT_REMINDER_TIME)
  const onError = useErrorToast()
  const acceptMutation = useMutation({ mutationFn: () => enableReminders(session, time), onError })
  const declineMutation = useMutation({
    mutationFn: () => updateReminderSettings(session, {}),
    onError,
  })
  const isDenied = acceptMutation.data === 'denied' && permission !== 'granted'
  const formattedTime = formatTimeOfDay(time)

  return (
    <>
      <Sheet
        // `isIdle` closes the sheet even when saving the refusal fails.
        isOpen={isFocused && Boolean(offer) && declineMutation.isIdle}
        onClose={declineMutation.mutate}
        title={t`Would a reminder help?`}
        message={t`One a day, and none once the day is sealed. You can change it in Settings.`}
        actions={
          <>
            <Button
              label={t`Remind me at ${formattedTime}`}
              isLoading={acceptMutation.isPending}
              onPress={acceptMutation.mutate}
            />
            <Button variant="text" label={t`No thanks`} onPress={declineMutation.mutate} />
          </>
        }
      >
        <View style={styles.content}>
          {offer && <ReminderPreview text={offer} time={time} />}
          <SegmentedControl
            label={t`Reminder time`}
            options={SUGGESTED_TIMES.map((value) => ({ value, label: formatTimeOfDay(value) }))}
            value={time}
            onChange={setTime}
          />
        </View>
      </Sheet>
      <Sheet
        isOpen={isFocused && isDenied}
        onClose={acceptMutation.reset}
        title={t`One more step`}
        actions={<Button variant="text" label={t`Not now`} onPress={acceptMutation.reset} />}
      >
        <PermissionNotice />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md, paddingTop: theme.space.xs },
}))
