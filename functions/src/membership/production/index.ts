// Only the production entry imports this: loading it declares deployment parameters and secrets.
export { appleRedirect } from './appleRedirect'
export { createResumeDeletions } from './createResumeDeletions'
export { createAppleTokens, createPurchaseVerifier, membershipSecrets } from './membershipServices'
