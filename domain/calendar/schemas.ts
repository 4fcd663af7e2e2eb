import { z } from 'zod'

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone })
    return true
  } catch {
    return false
  }
}

// Constructing a formatter takes milliseconds on Hermes, and every command names a zone.
const knownTimeZones = new Set<string>()

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((timeZone) => {
    if (!knownTimeZones.has(timeZone) && isKnownTimeZone(timeZone)) knownTimeZones.add(timeZone)
    return knownTimeZones.has(timeZone)
  })

export const dateSchema = z.string().date()

export const timestampSchema = z.string().datetime()

/** `HH:mm`. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/)
