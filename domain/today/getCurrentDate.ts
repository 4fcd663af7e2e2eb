import { getEffectiveDate, getLaterDate, type Moment } from '../calendar'
import { getProgress, type RecordSet } from '../records'

/** Returns the user's effective date, which a flight west does not move back. */
export async function getCurrentDate(records: RecordSet, moment: Moment): Promise<string> {
  const { latestDate } = await getProgress(records)
  return getLaterDate(getEffectiveDate(moment.timestamp, moment.timeZone), latestDate)
}
