import { AppError } from '../errors'
import type { RecordOfType, RecordType, StoredRecord } from './storedRecord'

/** Returns the stored records among `ids`, in any order. */
export type LoadRecords = (ids: string[]) => Promise<StoredRecord[]>

/**
 * One account's records, addressed by id. It loads each id at most once and buffers writes, so
 * the same code runs over SQLite on the device and over Firestore on the server.
 */
export class RecordSet {
  private readonly loadedRecords = new Map<string, StoredRecord | undefined>()
  private readonly writtenRecords = new Map<string, StoredRecord>()

  constructor(private readonly loadRecords: LoadRecords) {}

  /** Loads several ids in one request, so that later reads of them cost nothing. */
  async preload(ids: string[]): Promise<void> {
    const missingIds = [...new Set(ids)].filter((id) => !this.loadedRecords.has(id))
    if (missingIds.length === 0) return
    const recordsById = new Map((await this.loadRecords(missingIds)).map((item) => [item.id, item]))
    for (const id of missingIds) this.loadedRecords.set(id, recordsById.get(id))
  }

  /** Returns the records of `type` among `ids`, in the order of `ids`. */
  async findMany<Type extends RecordType>(
    type: Type,
    ids: string[],
  ): Promise<RecordOfType<Type>[]> {
    const records = await this.readRecords(ids)
    return records.filter((record): record is RecordOfType<Type> => record.type === type)
  }

  async find<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): Promise<RecordOfType<Type> | null> {
    if (id === null) return null
    const [record] = await this.findMany(type, [id])
    return record ?? null
  }

  /** Like `find`, but throws `not-found`. */
  async get<Type extends RecordType>(type: Type, id: string): Promise<RecordOfType<Type>> {
    const record = await this.find(type, id)
    if (!record) throw new AppError('not-found', `No record of type ${type} has the requested id`)
    return record
  }

  /** Like `get`, but returns null for a deleted record. */
  async getUnlessDeleted<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<RecordOfType<Type> | null> {
    return (await this.find('tombstone', id)) ? null : this.get(type, id)
  }

  put(record: StoredRecord): void {
    this.writtenRecords.set(record.id, record)
  }

  /** Writes a tombstone if the record exists. */
  async remove(type: RecordType, id: string): Promise<void> {
    if (await this.find(type, id)) this.put({ type: 'tombstone', id })
  }

  getChanges(): StoredRecord[] {
    return [...this.writtenRecords.values()]
  }

  /** Runs `work` on a nested set and keeps its writes only if it does not throw. */
  async runAtomically<Result>(work: (records: RecordSet) => Promise<Result>): Promise<Result> {
    const nestedRecords = new RecordSet((ids) => this.readRecords(ids))
    const result = await work(nestedRecords)
    for (const record of nestedRecords.getChanges()) this.put(record)
    return result
  }

  private async readRecords(ids: string[]): Promise<StoredRecord[]> {
    await this.preload(ids.filter((id) => !this.writtenRecords.has(id)))
    return ids.flatMap((id) => this.writtenRecords.get(id) ?? this.loadedRecords.get(id) ?? [])
  }
}
