import type { LifeCircumstance, TaskContent } from '@domain/plans'
import { taskSchema } from '../catalog'
import { hasUnsupportedAssumption } from './hasUnsupportedAssumption'

export function listTaskTexts(task: Omit<TaskContent, 'kind' | 'stat'>): string[] {
  const { title, instruction, shortInstruction, why, stem, checklist } = task
  return [title, instruction, shortInstruction, why, stem ?? '', ...(checklist ?? [])]
}

/** Returns null when `candidate` fails the schema, a length limit or the assumption check. */
export function parseTask(
  candidate: unknown,
  circumstances: LifeCircumstance[],
): TaskContent | null {
  const { data: task } = taskSchema.safeParse(candidate)
  return task && !hasUnsupportedAssumption(listTaskTexts(task), circumstances) ? task : null
}
