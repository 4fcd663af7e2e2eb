import type { CallableName, CallableRequest, CallableResponse } from '@domain/api'
import { refreshQueries } from './queryClient'
import type { Session } from './Session'

/** Calls the server after the queued commands, and resolves once what it stored is on the device. */
export async function callServer<Name extends CallableName>(
  session: Session,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  await session.sync.synchronize()
  try {
    const response = await session.services.backend.call(name, request)
    await session.sync.synchronize()
    await refreshQueries(session.queryClient, [])
    return response
  } catch (error) {
    // A failed or timed-out call may still have stored something, such as a failed plan.
    session.sync.requestSync()
    throw error
  }
}
