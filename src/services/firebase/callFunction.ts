import { httpsCallable } from 'firebase/functions'
import type { FirebaseConnection } from './createFirebaseConnection'
import { runFirebaseRequest } from './toAppError'

/** Calls the callable `name` with the user's ID token. Rejects with an `AppError`. */
export function callFunction<Response>(
  connection: FirebaseConnection,
  name: string,
  request: object,
  timeoutMs: number,
): Promise<Response> {
  return runFirebaseRequest(async () => {
    const { functions } = await connection.getSignedInClients()
    const callable = httpsCallable<object, Response>(functions, name, { timeout: timeoutMs })
    return (await callable(request)).data
  })
}
