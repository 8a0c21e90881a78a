/** Turns a place's known facts into display text. Unknown facts produce nothing. */
import {
  formatBaht,
  formatDuration,
  formatMonthRanges,
  formatPriceLevel,
  joinDetails,
} from './formatting';

const MAX_KEY_FACT_COUNT = 3;

function formatFee(feeThb, {t, language}) {
  return feeThb === 0 ? t('facts.free') : formatBaht(feeThb, language);
}

/** Returns up to three `{icon, value, label}` for the strip under the title. */
export function listKeyFacts(place, locale) {
  const {t} = locale;
  const isVisit = place.category !== 'hotel';
  return [
    place.foreignerFeeThb !== undefined && {
      icon: 'ticket-outline',
      value: formatFee(place.foreignerFeeThb, locale),
      label: t('facts.entry'),
    },
    place.priceLevel && {
      icon: 'wallet-outline',
      value: formatPriceLevel(place.priceLevel),
      label: t(`facts.priceLevels.${place.priceLevel}`),
    },
    isVisit &&
      place.visitMinutes && {
        icon: 'hourglass-outline',
        value: formatDuration(place.visitMinutes, locale),
        label: t('facts.typicalVisit'),
      },
    isVisit &&
      place.bestTimes && {
        icon: 'sunny-outline',
        value: t(`timeOfDay.${place.bestTimes[0]}`),
        label: t('facts.bestTime'),
      },
  ]
    .filter(Boolean)
    .slice(0, MAX_KEY_FACT_COUNT);
}

function describeEntryFee({foreignerFeeThb, thaiFeeThb}, locale) {
  const {t} = locale;
  if (foreignerFeeThb === 0 && !thaiFeeThb) {
    return t('facts.freeEntry');
  }
  return joinDetails(
    t('facts.foreignerFee', {fee: formatFee(foreignerFeeThb, locale)}),
    thaiFeeThb !== undefined &&
      t('facts.thaiFee', {fee: formatFee(thaiFeeThb, locale)}),
  );
}

/** Returns `{icon, title, subtitle?, source?}` for each row of "Good to know". */
export function listPracticalFacts(place, locale) {
  const {t, language} = locale;
  const {sources = {}} = place;
  const describe = key => ({
    title: t(`facts.${key}.title`),
    subtitle: t(`facts.${key}.detail`),
  });
  return [
    place.foreignerFeeThb !== undefined && {
      icon: 'ticket-outline',
      title: describeEntryFee(place, locale),
      source: sources.entryFee,
    },
    place.priceLevel && {
      icon: 'wallet-outline',
      title: joinDetails(
        formatPriceLevel(place.priceLevel),
        t(`facts.priceLevels.${place.priceLevel}`),
      ),
      source: sources.priceLevel,
    },
    place.cuisines && {
      icon: 'restaurant-outline',
      title: joinDetails(
        ...place.cuisines.map(cuisine => t(`cuisine.${cuisine}`)),
      ),
      subtitle: t('filters.groups.cuisines'),
    },
    place.seasonMonths && {
      icon: 'calendar-outline',
      title: t('facts.season', {
        months: formatMonthRanges(place.seasonMonths, language),
      }),
      source: sources.season,
    },
    place.minimumAge && {
      icon: 'id-card-outline',
      title: t('facts.minimumAge', {age: place.minimumAge}),
      source: sources.minimumAge,
    },
    place.dressCode && {icon: 'shirt-outline', ...describe(place.dressCode)},
    place.isBoatOnly && {icon: 'boat-outline', ...describe('boatOnly')},
    place.monsoonExposure && {
      icon: 'mdi:waves',
      ...describe(place.monsoonExposure),
    },
  ].filter(Boolean);
}
