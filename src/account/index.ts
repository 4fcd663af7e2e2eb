export * from './ui/AccountProblemSheet'
export * from './ui/AccountSettings'
export * from './ui/DeleteAccountRow'
export * from './ui/SignInSheet'
