/** Returns `items` without `item` if it is there, and otherwise with it at the end. */
export function toggleItem(items, item) {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
