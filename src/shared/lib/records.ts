import {nanoid} from 'nanoid/non-secure';

/** Hermes has no `crypto`, and ids need only be unique on one device. */
export function createId(): string {
  return nanoid(12);
}

/** Replaces the record with the id of `record`, or appends `record`. */
export function upsertRecord<T extends {id: string}>(
  records: readonly T[],
  record: T,
): T[] {
  return records.some(({id}) => id === record.id)
    ? records.map(existing => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeRecord<T extends {id: string}>(
  records: readonly T[],
  id: string,
): T[] {
  return records.filter(record => record.id !== id);
}
