import {MS_PER_MINUTE} from './localTime';

const MINUTES_BY_UNIT = [
  ['years', 365 * 24 * 60],
  ['months', 30 * 24 * 60],
  ['weeks', 7 * 24 * 60],
  ['days', 24 * 60],
  ['hours', 60],
  ['minutes', 1],
];

/** Returns "3 days ago". A phone whose clock is behind the server's gets "Just now". */
export function formatRelativeTime(isoInstant, nowMs, {t}) {
  const ageMinutes = (nowMs - Date.parse(isoInstant)) / MS_PER_MINUTE;
  const match = MINUTES_BY_UNIT.find(([, minutes]) => ageMinutes >= minutes);
  if (!match) {
    return t('timeAgo.now');
  }
  const [unit, unitMinutes] = match;
  return t(`timeAgo.${unit}`, {count: Math.floor(ageMinutes / unitMinutes)});
}
