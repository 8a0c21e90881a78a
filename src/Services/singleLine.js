/** Returns a title or note as the API takes it: null when blank, and without pasted line breaks. */
export function toSingleLine(text) {
  return text?.replace(/\s+/g, ' ').trim() || null;
}
