import {getUpcomingTurns} from './turns';

const APPROACH_M = 150;
const AT_TURN_M = 25;

function formatSpokenDistance(distanceM, {t}) {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? t('speech.metres', {value: roundedM})
    : t('speech.kilometres', {count: Math.round(distanceM / 100) / 10});
}

function buildTurnAnnouncement(turns, progressM, locale) {
  const {t} = locale;
  const [{kind, distanceM}] = getUpcomingTurns(turns, progressM);
  const remainingM = distanceM - progressM;
  const turn = t(`navigation.turns.${kind}`);
  if (remainingM <= AT_TURN_M) {
    return {id: `${distanceM}:now`, text: turn};
  }
  const distance = formatSpokenDistance(remainingM, locale);
  return {
    id: `${distanceM}:${remainingM <= APPROACH_M ? 'near' : 'far'}`,
    text:
      kind === 'finish'
        ? t('speech.finishAhead', {distance})
        : t('speech.turnAhead', {turn, distance}),
  };
}

/** Returns `{id, text}`, or null when there is nothing to say. An `id` is to be spoken once. */
export function buildAnnouncement({turns}, {status, progressM}, locale) {
  const {t} = locale;
  switch (status) {
    case 'onRoute':
      return buildTurnAnnouncement(turns, progressM, locale);
    case 'offRoute':
      return {id: status, text: t('navigation.offRoute')};
    case 'wrongWay':
      return {id: status, text: t('navigation.wrongWay')};
    case 'arrived':
      return {id: status, text: t('navigation.arrived')};
    default:
      return null;
  }
}
