/** Keeps one of each set of equal records, in order. The providers repeat rows. */
export function removeDuplicates<TRecord>(records: TRecord[]): TRecord[] {
  return [...new Map(records.map((record) => [JSON.stringify(record), record])).values()];
}
