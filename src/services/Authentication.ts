export type IdentityProviderName = 'apple' | 'google'

export interface IdentityCredential {
  provider: IdentityProviderName
  idToken: string
  rawNonce: string | null
  /** Apple's single-use code, which the server needs to revoke the token. */
  authorizationCode: string | null
}

export interface IdentityProvider {
  /** Runs the provider's sign-in flow. Returns null when the user cancels. */
  requestCredential(provider: IdentityProviderName): Promise<IdentityCredential | null>
}

/** The Firebase Authentication session. Every method rejects with an `AppError`. */
export interface Authentication {
  /** Waits for the stored session to be restored. Returns null when there is none. */
  getUserId(): Promise<string | null>
  /** Returns the current guest's uid, or creates a guest. */
  signInAsGuest(): Promise<string>
  signIn(credential: IdentityCredential): Promise<string>
  /** Rejects with `credential-in-use` when another account holds the credential. */
  link(credential: IdentityCredential): Promise<void>
  signOut(): Promise<void>
}
