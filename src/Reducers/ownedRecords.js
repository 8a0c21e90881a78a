/**
 * Sync rules of records that are kept in a `byId` object. A record that the server refused
 * stays on the phone with its `failure`, so that nothing the member made is lost.
 */

/** Takes the server's `records`, except where the phone's copy is queued or was refused. */
export function mergeServerRecords(byId, records, isQueued) {
  const isLocal = id => isQueued(id) || Boolean(byId[id]?.failure);
  const merged = [
    ...records.filter(({id}) => !isLocal(id)),
    ...Object.values(byId).filter(({id}) => isLocal(id)),
  ];
  return Object.fromEntries(merged.map(record => [record.id, record]));
}

export function applyRejection(byId, id, failure) {
  if (failure.code === 'record_deleted') {
    delete byId[id];
  } else if (byId[id]) {
    byId[id].failure = failure;
  }
}
