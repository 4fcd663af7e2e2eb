export * from './ui/SignInSheet'
export * from './ui/AccountProblemSheet'
