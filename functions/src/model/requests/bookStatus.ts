import { z } from 'zod'

export const bookStatusSchema = z.enum(['known', 'unknown', 'unsuitable'])

export const BOOK_STATUS_RULE = `Set bookStatus first. Use "unknown" unless the book really exists and you know its contents; never guess from the title. Use "unsuitable" when the book does not suit the reader's age, or when acting on it could cause harm. In both cases leave the list empty. Otherwise use "known".`
