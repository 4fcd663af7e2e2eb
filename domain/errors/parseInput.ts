import type { z } from 'zod'
import { AppError } from './AppError'

/** Throws `text-too-long` or `invalid-input`, naming the invalid fields but not their values. */
export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const { issues } = result.error
  const isTooLong = issues.some(
    (issue) => issue.code === 'custom' && issue.params?.errorCode === 'text-too-long',
  )
  const paths = issues.slice(0, 5).map((issue) => issue.path.join('.') || '(root)')
  throw new AppError(
    isTooLong ? 'text-too-long' : 'invalid-input',
    `Invalid value at ${paths.join(', ')}`,
  )
}
