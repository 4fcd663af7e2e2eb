import { AppError } from '../errors/AppError'
import type { Mentor } from './mentor'
import { ATALANTA } from './profiles/atalanta'
import { ATHENA } from './profiles/athena'
import { CONFUCIUS } from './profiles/confucius'
import { EPICTETUS } from './profiles/epictetus'
import { HYPATIA } from './profiles/hypatia'
import { LAOZI } from './profiles/laozi'
import { LEONARDO_DA_VINCI } from './profiles/leonardoDaVinci'
import { MARCUS_AURELIUS } from './profiles/marcusAurelius'
import { MIYAMOTO_MUSASHI } from './profiles/miyamotoMusashi'
import { RUMI } from './profiles/rumi'
import { SENECA } from './profiles/seneca'
import { SOCRATES } from './profiles/socrates'

/** In gallery order. */
export const MENTORS: Mentor[] = [
  MARCUS_AURELIUS,
  SENECA,
  ATHENA,
  ATALANTA,
  EPICTETUS,
  HYPATIA,
  RUMI,
  MIYAMOTO_MUSASHI,
  LEONARDO_DA_VINCI,
  SOCRATES,
  CONFUCIUS,
  LAOZI,
]

export function findMentor(id: string): Mentor | null {
  return MENTORS.find((mentor) => mentor.id === id) ?? null
}

/** Throws `not-found` for an unknown `id`. */
export function getMentor(id: string): Mentor {
  const mentor = findMentor(id)
  if (!mentor) throw new AppError('not-found', 'No mentor has the given id')
  return mentor
}
