import { generatePlanSchema, generateQuestionnaireSchema, type PlanCallables } from '@domain/api'
import type { Handlers } from '../callables/Handler'
import { generatePlan } from './generatePlan'
import { generateQuestionnaire } from './generateQuestionnaire'

export { hasUnsupportedAssumption } from './hasUnsupportedAssumption'

export const planHandlers: Handlers<keyof PlanCallables> = {
  generateQuestionnaire: {
    schema: generateQuestionnaireSchema,
    timeoutSeconds: 60,
    handle: generateQuestionnaire,
  },
  generatePlan: { schema: generatePlanSchema, timeoutSeconds: 90, handle: generatePlan },
}
