import type { ReactElement } from 'react'
import { getMentor } from '@domain/mentors'
import { Medallion } from '@/ui'

export function MentorMedallion(props: { mentorId: string; size: number }): ReactElement {
  return <Medallion {...props} tier={getMentor(props.mentorId).tier} />
}
