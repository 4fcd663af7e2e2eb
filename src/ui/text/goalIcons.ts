import type { Goal } from '@domain/books'
import type { IconName } from './Icon'

export const goalIcons: Record<Goal, IconName> = {
  habits: 'repeat',
  stoicism: 'anchor',
  career: 'briefcase',
  relationships: 'users',
  focus: 'crosshair',
  confidence: 'sunrise',
  calm: 'wind',
  health: 'heart',
  money: 'pie-chart',
  creativity: 'pen-tool',
  purpose: 'compass',
  leadership: 'flag',
}
