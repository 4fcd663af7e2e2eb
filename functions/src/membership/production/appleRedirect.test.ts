import { getAppleReturnUrl } from './appleRedirect'

it("when Apple posts a response, passes its fields to the app's scheme", () => {
  expect(getAppleReturnUrl({ code: 'c&d', id_token: 'a.b.c', state: 's' })).toBe(
    'heartwood://auth/apple#code=c%26d&id_token=a.b.c&state=s',
  )
})

it('when the form names another address, ignores it', () => {
  expect(getAppleReturnUrl({ state: 's', redirect_uri: 'https://example.com' })).toBe(
    'heartwood://auth/apple#state=s',
  )
})

it.each([undefined, 'text', { code: ['a'] }])('when the body is %j, returns an error', (body) => {
  expect(getAppleReturnUrl(body)).toBe('heartwood://auth/apple#error=invalid_request')
})
