/** A page is `{items, nextCursor}`, with the newest item first. */

/** Returns `stored` continued with an older page. */
export function appendPage(stored, olderPage) {
  const storedIds = new Set(stored.items.map(item => item.id));
  return {
    items: [
      ...stored.items,
      ...olderPage.items.filter(item => !storedIds.has(item.id)),
    ],
    nextCursor: olderPage.nextCursor,
  };
}

/** Returns the newest page, followed by the older stored items unless a gap lies between them. */
export function mergeNewestPage(stored, newestPage) {
  const oldestId = newestPage.items.at(-1)?.id;
  const overlapIndex = stored.items.findIndex(item => item.id === oldestId);
  if (newestPage.nextCursor === null || overlapIndex === -1) {
    return {items: newestPage.items, nextCursor: newestPage.nextCursor};
  }
  return appendPage(newestPage, {
    ...stored,
    items: stored.items.slice(overlapIndex + 1),
  });
}
