import type { z } from 'zod'

/** Treats an empty value as missing. The error names each invalid key, but never its value. */
export function parseConfiguration<Schema extends z.ZodTypeAny>(
  schema: Schema,
  source: Record<string, unknown>,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(source).filter(([, value]) => value !== ''))
  const result = schema.safeParse(values)
  if (result.success) return result.data

  const problems = result.error.issues.map(({ path }) => {
    const key = String(path[0])
    return `${key} is ${values[key] === undefined ? 'missing' : 'invalid'}`
  })
  throw new Error(`Invalid configuration: ${problems.join(', ')}`)
}
