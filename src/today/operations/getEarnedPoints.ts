import {
  getNoteAwardId,
  type RecordSet,
  type StatPoints,
  type Task,
  ZERO_POINTS,
} from '@domain/records'

/** Returns a task's own points with those of its note. */
export async function getEarnedPoints(records: RecordSet, task: Task): Promise<StatPoints> {
  const noteAward = await records.find('award', getNoteAwardId(task.id))
  const points = { ...ZERO_POINTS, [task.stat]: task.points }
  if (noteAward) points[noteAward.stat] += noteAward.points
  return points
}
