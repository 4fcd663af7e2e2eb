import failOnConsole from 'jest-fail-on-console'

// The stack navigator logs this on every transition.
const THIRD_PARTY_WARNING = 'InteractionManager has been deprecated'

failOnConsole({ silenceMessage: (message) => message.includes(THIRD_PARTY_WARNING) })
