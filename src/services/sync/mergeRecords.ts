/**
 * Returns `cached` without the records for which `isSuperseded` is true, and with `fetched` added
 * by id. An unchanged record keeps its object identity, so the cache need not write it again.
 */
export function mergeRecords<Value extends {id: string}>(
  cached: Value[],
  fetched: Value[],
  isSuperseded: (record: Value) => boolean,
): Value[] {
  const cachedById = new Map(cached.map(record => [record.id, record]));
  const mergedById = new Map(
    cached.filter(record => !isSuperseded(record)).map(record => [record.id, record]),
  );
  for (const record of fetched) {
    const cachedRecord = cachedById.get(record.id);
    const isUnchanged =
      cachedRecord !== undefined && JSON.stringify(cachedRecord) === JSON.stringify(record);
    mergedById.set(record.id, isUnchanged ? cachedRecord : record);
  }
  return [...mergedById.values()];
}
