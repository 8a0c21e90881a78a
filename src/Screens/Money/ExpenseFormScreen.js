import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionBar} from '../../Components/Common/ActionBar';
import {Chip, ChipGroup} from '../../Components/Common/Chip';
import {DeleteButton} from '../../Components/Common/DeleteButton';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {FailureNotice} from '../../Components/Common/FailureNotice';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {TextField} from '../../Components/Common/TextField';
import {AmountField} from '../../Components/Money/AmountField';
import {PickerField} from '../../Components/Plan/PickerField';
import {useExpenseForm} from '../../Hooks/useExpenseForm';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useRecordIdentity} from '../../Hooks/useRecordIdentity';
import {
  removeExpense,
  saveExpense,
  selectBudgetTrip,
  selectExpense,
} from '../../Reducers/budgetsSlice';
import {formatDay} from '../../Services/formatting';
import {parseIsoDate} from '../../Services/localTime';
import {MAX_NOTE_LENGTH} from '../../Services/Money/budget';
import {toIsoDate} from '../../Services/Plan/tripDates';
import {EXPENSE_THEMES} from '../../Theme/moneyTheme';

/** Route params: `tripId`, and `expenseId` to edit an expense instead of adding one. */
export function ExpenseFormScreen({navigation, route: {params}}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const {tripId, expenseId} = params;
  const trip = useSelector(state => selectBudgetTrip(state, tripId));
  const savedExpense = useSelector(state => selectExpense(state, expenseId));
  const identity = useRecordIdentity(savedExpense);
  const form = useExpenseForm(savedExpense);
  const {values, expense, updateValues} = form;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();
  const day = parseIsoDate(values.date);

  function handleSave() {
    setHasSubmitted(true);
    if (expense) {
      dispatch(saveExpense({...identity, ...expense, tripId}));
      leave(navigation.goBack);
    }
  }

  function handleDelete() {
    dispatch(removeExpense(expenseId));
    leave(navigation.goBack);
  }

  return (
    <Screen>
      <ScreenHeader
        title={expenseId ? t('expense.edit') : t('expense.new')}
        subtitle={trip?.name}
      />
      <ScreenScroll>
        <FailureNotice
          title={t('budget.notBackedUp')}
          failure={savedExpense?.failure}
        />
        <AmountField
          form={form}
          savedExpense={savedExpense}
          hasError={hasSubmitted && !expense}
        />
        <Text variant="label">{t('expense.category')}</Text>
        <ChipGroup>
          {Object.entries(EXPENSE_THEMES).map(([category, {icon, color}]) => (
            <Chip
              key={category}
              label={t(`expense.categories.${category}`)}
              icon={icon}
              iconColor={color}
              isSelected={category === values.category}
              onPress={() => updateValues({category})}
            />
          ))}
        </ChipGroup>
        <TextField
          label={t('expense.note')}
          placeholder={t('expense.notePlaceholder')}
          value={values.note}
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          onChangeText={note => updateValues({note})}
        />
        <View>
          <PickerField
            mode="date"
            label={t('expense.date')}
            text={formatDay(day, language, 'date')}
            value={day}
            onChange={chosenDay => updateValues({date: toIsoDate(chosenDay)})}
          />
        </View>
        {expenseId && (
          <DeleteButton
            label={t('expense.delete')}
            title={t('expense.deleteTitle')}
            message={t('expense.deleteMessage')}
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
      <DiscardGuard hasUnsavedChanges={form.isChanged && !isLeaving} />
    </Screen>
  );
}
