// Removes the parts of `Intl` that Hermes lacks or implements unreliably.
Reflect.deleteProperty(Intl, 'Segmenter')
Reflect.deleteProperty(Intl, 'PluralRules')

const { DateTimeFormat } = Intl

function createFormatWithoutZoneName([locales, options]: unknown[]) {
  return new DateTimeFormat(locales as string, { ...(options as object), timeZoneName: undefined })
}

Intl.DateTimeFormat = new Proxy(DateTimeFormat, {
  construct: (_target, parameters) => createFormatWithoutZoneName(parameters),
  apply: (_target, _receiver, parameters) => createFormatWithoutZoneName(parameters),
})
