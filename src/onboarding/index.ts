export * from './ui/OnboardingNavigator'
