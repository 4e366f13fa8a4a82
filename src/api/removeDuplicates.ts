/** Keeps one record for each key, in order. The providers repeat rows. */
export function removeDuplicates<TRecord>(
  records: TRecord[],
  getKey: (record: TRecord) => string = JSON.stringify,
): TRecord[] {
  return [...new Map(records.map((record) => [getKey(record), record])).values()];
}
