import { countDaysBetween } from '../calendar/dateArithmetic'
import { getMentor } from './mentors'

/** Takes the lines in turn, one a date, so that every device and the server choose the same one. */
function selectLine(lines: string[], date: string): string {
  const line = lines.at(countDaysBetween('1970-01-01', date) % lines.length)
  if (line === undefined) throw new Error('lines is empty')
  return line
}

export function getFallbackQuestion(mentorId: string, date: string): string {
  return selectLine(getMentor(mentorId).fallbackQuestions, date)
}

export function getFallbackMorningLine(mentorId: string, date: string): string {
  return selectLine(getMentor(mentorId).fallbackMorningLines, date)
}
