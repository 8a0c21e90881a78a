import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectEvents} from '../../Reducers/listingSelectors';
import {selectToday} from '../../Reducers/regionSelectors';
import {findAlcoholBan} from '../../Services/events';
import {formatRelativeDay} from '../../Services/formatting';
import {Notice} from '../Common/Notice';

const WARNING_DAY_COUNT = 7;

export const NIGHTLIFE_CATEGORIES = ['bar', 'beach_club', 'nightlife'];

/**
 * Names the first day with no alcohol sales from `firstDay`, by default today, to `lastDay`.
 * It is a warning within a week of that day; `isUpcomingOnly` hides it until then.
 */
export function AlcoholBanNotice({
  firstDay,
  lastDay = Infinity,
  isUpcomingOnly = false,
  style,
}) {
  const locale = useLocale();
  const {t} = locale;
  const today = useSelector(selectToday);
  const ban = findAlcoholBan(useSelector(selectEvents), firstDay ?? today);
  if (!ban || ban.firstDay > lastDay) {
    return null;
  }
  const day = Math.max(ban.firstDay, today);
  const isUpcoming = day - today <= WARNING_DAY_COUNT;
  if (isUpcomingOnly && !isUpcoming) {
    return null;
  }
  const messageKey = ban.event.isDateCalculated ? 'calculated' : 'announced';

  return (
    <Notice
      icon="mdi:glass-cocktail-off"
      tone={isUpcoming ? 'warning' : 'neutral'}
      title={t('alcoholBan.title', {
        when: formatRelativeDay(day, today, locale, 'shortDate'),
      })}
      message={t(`alcoholBan.${messageKey}`, {name: ban.event.title})}
      style={style}
    />
  );
}
