import {formatNumber} from '../formatting';

const BYTES_PER_MEGABYTE = 1000000;
const MIN_MEGABYTES = 0.1;

export function formatSize(byteCount, {t, language}) {
  const megabytes = Math.max(byteCount / BYTES_PER_MEGABYTE, MIN_MEGABYTES);
  return t('packs.megabytes', {
    value: formatNumber(megabytes, language, megabytes < 10 ? 1 : 0),
  });
}
