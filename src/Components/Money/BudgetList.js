import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectBudgetTrips} from '../../Reducers/budgetsSlice';
import {MAX_TRIP_COUNT} from '../../Services/Money/budget';
import {ROUTES} from '../../Services/routeNames';
import {SyncNotice} from '../Account/SyncNotice';
import {Button} from '../Common/Button';
import {Notice} from '../Common/Notice';
import {PullToRefresh} from '../Common/PullToRefresh';
import {ScreenScroll} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {BudgetCard} from './BudgetCard';
import {MoneyTools} from './MoneyTools';

/** The member's budgets, or an invitation to start one. */
export function BudgetList() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  // Stacked, the tools would push the budgets out of view.
  const isNarrow = useIsNarrowScreen();
  const trips = useSelector(selectBudgetTrips);
  const startAction = {
    icon: 'add',
    label: t('budget.start'),
    onPress: () =>
      requireSignIn(() => navigation.navigate(ROUTES.BUDGET_FORM), {
        title: t('budget.signInTitle'),
      }),
  };

  return (
    <ScreenScroll refreshControl={<PullToRefresh />}>
      <SyncNotice />
      {!isNarrow && <MoneyTools />}
      {trips.map(trip => (
        <BudgetCard
          key={trip.id}
          trip={trip}
          onPress={() => navigation.navigate(ROUTES.BUDGET, {tripId: trip.id})}
        />
      ))}
      {trips.length === 0 && (
        <StateView
          illustration={{scene: 'night_market', palette: 'sunset'}}
          icon="wallet-outline"
          title={t('budget.emptyTitle')}
          message={t('budget.emptyMessage')}
          action={startAction}
        />
      )}
      {trips.length > 0 && trips.length < MAX_TRIP_COUNT && (
        <Button {...startAction} />
      )}
      {trips.length >= MAX_TRIP_COUNT && (
        <Notice
          icon="albums-outline"
          title={t('budget.limitTitle', {max: MAX_TRIP_COUNT})}
          message={t('budget.limitMessage')}
        />
      )}
      {isNarrow && <MoneyTools />}
    </ScreenScroll>
  );
}
