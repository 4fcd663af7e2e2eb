import { onRequest } from 'firebase-functions/https'
import { z } from 'zod'
import { APPLE_RETURN_URL } from '@domain/api'

const fieldSchema = z.string().max(4096).optional()

const appleResponseSchema = z.object({
  code: fieldSchema,
  error: fieldSchema,
  id_token: fieldSchema,
  state: fieldSchema,
})

/** The target is constant: no field of `formFields` can change where the browser goes. */
export function getAppleReturnUrl(formFields: unknown): string {
  const fields = appleResponseSchema.safeParse(formFields).data ?? { error: 'invalid_request' }
  return `${APPLE_RETURN_URL}#${new URLSearchParams(fields)}`
}

/** Apple posts its sign-in response only to an HTTPS address, so this passes it on to the app. */
export const appleRedirect = onRequest(
  { timeoutSeconds: 10, maxInstances: 5 },
  (request, response) => {
    response.set('Cache-Control', 'no-store').redirect(303, getAppleReturnUrl(request.body))
  },
)
