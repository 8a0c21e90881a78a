/** Lists that the server sends in pages. A page is `{items, nextCursor}`, with the newest item first. */

/** `items` is null until the first page arrives. */
export const UNLOADED_LIST = {
  items: null,
  nextCursor: null,
  isLoading: false,
  failure: null,
};

export const startLoading = list => ({...list, isLoading: true, failure: null});

export const failLoading = (list, failure) => ({
  ...list,
  isLoading: false,
  failure,
});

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

/** The first page replaces the list. A later one is ignored if a refresh has replaced its cursor. */
export function applyPage(list, page, cursor) {
  if (cursor && cursor !== list.nextCursor) {
    return {...list, isLoading: false};
  }
  const {items} = cursor ? appendPage(list, page) : page;
  return {...list, ...page, items, isLoading: false, failure: null};
}
