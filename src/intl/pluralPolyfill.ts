// Hermes has no Intl.PluralRules, which Lingui's plurals need. Only entry points import this file.
import '@formatjs/intl-locale/polyfill-force'
import '@formatjs/intl-pluralrules/polyfill-force'
import '@formatjs/intl-pluralrules/locale-data/en'
