/** A list that the server sends in pages. `items` is null until the first page arrives. */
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

/** The first page replaces the list. A later one is ignored if a refresh has replaced its cursor. */
export function applyPage(list, page, cursor) {
  if (cursor && cursor !== list.nextCursor) {
    return {...list, isLoading: false};
  }
  const items = cursor ? [...list.items, ...page.items] : page.items;
  return {...list, ...page, items, isLoading: false, failure: null};
}
