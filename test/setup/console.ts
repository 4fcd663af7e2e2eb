import failOnConsole from 'jest-fail-on-console'

const LIBRARY_MESSAGE_PATTERNS = [
  // The stack navigator logs this on every transition.
  /InteractionManager has been deprecated/,
  // These library components update from their own animation timers, which a test cannot await.
  /^An update to (ForwardRef\(FlashList\)|ViewHolderCollection|StackView|CardStack|Card|BottomTabView|PreventRemoveProvider|Animated\(\w+\)|Icon) inside a test was not wrapped in act/,
]

failOnConsole({
  silenceMessage: (message) => LIBRARY_MESSAGE_PATTERNS.some((pattern) => pattern.test(message)),
})
