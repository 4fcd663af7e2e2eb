// Hermes has no Intl.PluralRules, which Lingui's plurals need. Only entry points import this file.
import 'intl-pluralrules'
