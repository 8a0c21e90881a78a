export const CODE_LENGTH = 6;
const THAI_ZERO = '๐'.charCodeAt(0);

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

/** Keeps the digits of a typed or pasted code, converting Thai digits. */
export function normalizeCode(text) {
  return text
    .replace(/[๐-๙]/g, digit => digit.charCodeAt(0) - THAI_ZERO)
    .replace(/\D/g, '')
    .slice(0, CODE_LENGTH);
}
