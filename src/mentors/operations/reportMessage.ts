import { callServer, type Session } from '@/session'
import type { CallableRequest } from '@domain/api'

export type ReportReason = CallableRequest<'reportMentorMessage'>['reason']

export async function reportMessage(
  session: Session,
  messageId: string,
  reason: ReportReason,
): Promise<void> {
  await callServer(session, 'reportMentorMessage', { messageId, reason })
}
