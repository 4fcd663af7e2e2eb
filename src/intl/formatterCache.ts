import { getLanguageTag } from './deviceLocale'

/** Constructing an `Intl` formatter costs far more than using one, especially on Hermes. */
function cacheFormatters<Options, Formatter>(
  createFormatter: (languageTag: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>()
  return (options) => {
    const languageTag = getLanguageTag()
    const key = JSON.stringify([languageTag, options])
    const formatter = formatters.get(key) ?? createFormatter(languageTag, options)
    formatters.set(key, formatter)
    return formatter
  }
}

export const getDateTimeFormatter = cacheFormatters(
  (languageTag, options: Intl.DateTimeFormatOptions & { timeZone: string }) =>
    new Intl.DateTimeFormat(languageTag, options),
)

export const getNumberFormatter = cacheFormatters(
  (languageTag, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
)
