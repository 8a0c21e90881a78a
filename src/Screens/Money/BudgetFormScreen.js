import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {ActionBar} from '../../Components/Common/ActionBar';
import {DeleteButton} from '../../Components/Common/DeleteButton';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {TextField} from '../../Components/Common/TextField';
import {useHomeMoney} from '../../Hooks/useHomeMoney';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useRecordIdentity} from '../../Hooks/useRecordIdentity';
import {
  removeBudgetTrip,
  saveBudgetTrip,
  selectBudgetTrip,
} from '../../Reducers/budgetsSlice';
import {parseAmount} from '../../Services/Money/amountInput';
import {MAX_TRIP_NAME_LENGTH} from '../../Services/Money/budget';
import {BAHT} from '../../Services/Money/currencies';
import {ROUTES} from '../../Services/routeNames';
import {toSingleLine} from '../../Services/singleLine';

/** Route params: `tripId` to edit a budget instead of starting one. */
export function BudgetFormScreen({navigation, route}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const formatHomeMoney = useHomeMoney();
  const tripId = route.params?.tripId;
  const trip = useSelector(state => selectBudgetTrip(state, tripId));
  const identity = useRecordIdentity(trip);
  const savedName = trip?.name ?? '';
  const savedTotalText = String(trip?.totalThb ?? '');
  const [name, setName] = useState(savedName);
  const [totalText, setTotalText] = useState(savedTotalText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();
  const tripName = toSingleLine(name);
  const totalThb = parseAmount(totalText, BAHT, language);
  const isTotalValid = Number.isInteger(totalThb);
  const totalAtHome = isTotalValid && formatHomeMoney(totalThb);
  const isChanged = name !== savedName || totalText !== savedTotalText;

  function handleSave() {
    setHasSubmitted(true);
    if (tripName && isTotalValid) {
      dispatch(saveBudgetTrip({...identity, name: tripName, totalThb}));
      leave(() =>
        tripId
          ? navigation.goBack()
          : navigation.replace(ROUTES.BUDGET, {tripId: identity.id}),
      );
    }
  }

  function handleDelete() {
    dispatch(removeBudgetTrip(tripId));
    // Also leaves the deleted budget's own screen.
    leave(() => navigation.pop(2));
  }

  return (
    <Screen>
      <ScreenHeader title={tripId ? t('budget.edit') : t('budget.new')} />
      <ScreenScroll>
        <TextField
          autoFocus={!tripId}
          label={t('budget.name')}
          placeholder={t('budget.namePlaceholder')}
          value={name}
          maxLength={MAX_TRIP_NAME_LENGTH}
          error={hasSubmitted && !tripName && t('budget.nameMissing')}
          onChangeText={setName}
        />
        <TextField
          label={t('budget.total')}
          inputMode="numeric"
          placeholder="0"
          value={totalText}
          maxLength={20}
          error={hasSubmitted && !isTotalValid && t('budget.totalInvalid')}
          onChangeText={setTotalText}
        />
        {totalAtHome && (
          <Text variant="label" color="primary">
            {t('budget.about', {amount: totalAtHome})}
          </Text>
        )}
        {tripId && (
          <DeleteButton
            label={t('budget.delete')}
            title={t('budget.deleteTitle')}
            message={t('budget.deleteMessage')}
            onDelete={handleDelete}
          />
        )}
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: t('common.save'),
          isBusy: isLeaving,
          onPress: handleSave,
        }}
      />
      <DiscardGuard hasUnsavedChanges={isChanged && !isLeaving} />
    </Screen>
  );
}
