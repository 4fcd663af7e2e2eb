import * as logger from 'firebase-functions/logger'
import { jwtVerify } from 'jose'
import { createSigningKey } from '../test/createCertificateChain'
import { startLoopbackServer } from '../test/startLoopbackServer'
import { createAppleTokenClient } from './createAppleTokenClient'

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }))

async function createFixture(status = 200) {
  const { privateKey, publicKey } = createSigningKey()
  const apple = await startLoopbackServer(() => ({ status, json: { refresh_token: 'refresh' } }))
  const client = createAppleTokenClient({
    apiUrl: apple.url,
    keyId: 'key-id',
    privateKey,
    redirectUrl: 'https://example.com/appleRedirect',
    servicesId: 'services-id',
    teamId: 'team-id',
  })
  const listForms = () =>
    apple.requests.map(({ path, body }): Record<string, string> => ({
      path,
      ...Object.fromEntries(new URLSearchParams(body)),
    }))
  return { client, listForms, publicKey }
}

it('when given a code, exchanges it and revokes the refresh token', async () => {
  const { client, listForms } = await createFixture()

  await client.revoke('code-1')

  expect(listForms()).toMatchObject([
    { path: '/auth/token', client_id: 'services-id', code: 'code-1' },
    { path: '/auth/revoke', token: 'refresh', token_type_hint: 'refresh_token' },
  ])
})

it("when calling Apple, signs the client secret with the team's key", async () => {
  const { client, listForms, publicKey } = await createFixture()

  await client.revoke('code-1')

  expect(await jwtVerify(listForms()[0]?.client_secret ?? '', publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id' },
    payload: { iss: 'team-id', sub: 'services-id', aud: 'https://appleid.apple.com' },
  })
})

it('when Apple refuses the code, logs the status and rejects', async () => {
  const { client } = await createFixture(400)

  await expect(client.revoke('code-1')).rejects.toMatchObject({ code: 'unavailable' })
  expect(logger.error).toHaveBeenCalledWith(expect.any(String), {
    reason: 'Error: /auth/token responded with status 400',
  })
})
