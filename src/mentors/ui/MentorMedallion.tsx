import type { ReactElement } from 'react'
import { Medallion } from '@/ui'
import { getMentor } from '@domain/mentors'

export function MentorMedallion(props: { mentorId: string; size: number }): ReactElement {
  return <Medallion {...props} tier={getMentor(props.mentorId).tier} />
}
