import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useErrorToast } from '@/feedback'
import { useSession, useUser } from '@/session'
import { ListRow, SectionHeading, Switch } from '@/ui'
import { DEFAULT_REMINDER_TIME, enableReminders } from '../operations/enableReminders'
import {
  type ReminderSettingChanges,
  updateReminderSettings,
} from '../operations/updateReminderSettings'
import { useReminderPermission } from '../operations/useReminderPermission'
import { PermissionNotice } from './PermissionNotice'
import { ReminderOptions } from './ReminderOptions'

/** The Reminder section of Settings, with its heading. */
export function ReminderSettings(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { reminderTime } = useUser()
  const permission = useReminderPermission()
  const onError = useErrorToast()
  const enableMutation = useMutation({
    mutationFn: () => enableReminders(session, reminderTime ?? DEFAULT_REMINDER_TIME),
    onError,
  })
  const updateMutation = useMutation({
    mutationFn: (changes: ReminderSettingChanges) => updateReminderSettings(session, changes),
    onError,
  })

  const isOn = reminderTime !== null && permission === 'granted'
  // After a first refusal Android can still ask again, so it reports `undetermined`.
  const isDenied = permission !== 'granted' && [permission, enableMutation.data].includes('denied')
  const label = t`Daily reminder`

  function setIsOn(shouldEnable: boolean): void {
    if (shouldEnable) enableMutation.mutate()
    else updateMutation.mutate({ reminderTime: null })
  }

  return (
    <View>
      <SectionHeading title={t`Reminder`} />
      <ListRow
        icon={isOn ? 'bell' : 'bell-off'}
        title={label}
        trailing={<Switch label={label} isOn={isOn} onChange={setIsOn} />}
      />
      {isDenied && <PermissionNotice />}
      {isOn && <ReminderOptions time={reminderTime} onChange={updateMutation.mutate} />}
    </View>
  )
}
