import { updateControls } from './controlsStore'
import type { DevEnvironment } from './createDevEnvironment'
import type { DevApi } from './DevApi'
import { getClockOffsetMs } from './devControls'
import type { PreviewFakes } from './PlatformServices'

export function createDevApi({ services }: DevEnvironment, fakes: PreviewFakes): DevApi {
  return {
    updateControls,
    setTime: (time) => updateControls({ clockOffsetMs: getClockOffsetMs(time) }),
    getTime: () => services.clock.now().toISOString(),
    getUserId: services.authentication.getUserId,
    openLink: fakes.links.receiveUrl,
    getScheduledReminders: services.reminders.getScheduledReminders,
    getSharedFiles: fakes.sharing.getSharedFiles,
    getWidgetTimelineJson: fakes.widgetStorage.getTimelineJson,
    queueWidgetTap: fakes.widgetStorage.queueTap,
    simulateStoreEvent: services.billing.simulateStoreEvent,
  }
}
