import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useSession, useUser } from '@/session'
import { Divider, ListRow, SegmentedControl, Switch } from '@/ui'
import { upcomingRemindersQuery } from '../operations/getUpcomingReminders'
import type { ReminderSettingChanges } from '../operations/updateReminderSettings'
import { ReminderPreview } from './ReminderPreview'
import { ReminderTimeRow } from './ReminderTimeRow'

interface ReminderOptionsProps {
  /** `HH:mm`. */
  time: string
  onChange: (changes: ReminderSettingChanges) => void
}

/** The settings that apply while the reminder is on. */
export function ReminderOptions({ time, onChange }: ReminderOptionsProps): ReactElement {
  const { t } = useLingui()
  const { aiRepliesEnabled, reminderHidesText, reminderSource } = useUser()
  const nextReminder = useQuery(upcomingRemindersQuery(useSession())).data?.[0]
  const hideTextLabel = t`Keep text off the lock screen`

  return (
    <>
      <Divider />
      <ReminderTimeRow time={time} onChange={(reminderTime) => onChange({ reminderTime })} />
      <View style={styles.content}>
        {aiRepliesEnabled && (
          <SegmentedControl
            label={t`What the reminder quotes`}
            options={[
              { value: 'own', label: t`My own words` },
              { value: 'mentor', label: t`Mentor’s question` },
            ]}
            value={reminderSource}
            onChange={(source) => onChange({ reminderSource: source })}
          />
        )}
        {nextReminder && <ReminderPreview text={nextReminder} time={time} />}
      </View>
      <ListRow
        icon="eye-off"
        title={hideTextLabel}
        description={t`Show a neutral line instead`}
        trailing={
          <Switch
            label={hideTextLabel}
            isOn={reminderHidesText}
            onChange={(isOn) => onChange({ reminderHidesText: isOn })}
          />
        }
      />
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.sm, paddingBottom: theme.space.xs },
}))
