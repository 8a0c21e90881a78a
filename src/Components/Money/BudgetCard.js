import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useHomeMoney} from '../../Hooks/useHomeMoney';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectTripExpenses} from '../../Reducers/budgetsSlice';
import {joinDetails} from '../../Services/formatting';
import {summarizeBudget} from '../../Services/Money/budget';
import {BAHT} from '../../Services/Money/currencies';
import {formatMoney} from '../../Services/Money/moneyText';
import {RADII, SPACING} from '../../Theme/layout';
import {BUDGET_STATUS_BADGES, EXPENSE_THEMES} from '../../Theme/moneyTheme';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';
import {LargeAmount} from './LargeAmount';
import {SpendingBar} from './SpendingBar';

function CategoryTotal({category, spentThb}) {
  const {t, language} = useLocale();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={[styles.category, isLargeText && styles.fullWidth]}>
      <View
        style={[
          styles.dot,
          {backgroundColor: colors[EXPENSE_THEMES[category].color]},
        ]}
      />
      <Text variant="caption" color="textSecondary" style={styles.title}>
        {t(`expense.categories.${category}`)}
      </Text>
      <Text variant="label">{formatMoney(spentThb, BAHT, language)}</Text>
    </View>
  );
}

/** Spent against remaining. With `onPress` it is a row of a list, and without it has the breakdown. */
export function BudgetCard({trip, onPress}) {
  const {t, language} = useLocale();
  const formatHomeMoney = useHomeMoney();
  const expenses = useSelector(state => selectTripExpenses(state, trip.id));
  const summary = summarizeBudget(trip.totalThb, expenses);
  const {categories, remainingThb, spentThb, status} = summary;
  const isRow = Boolean(onPress);
  const remainingAtHome = remainingThb > 0 && formatHomeMoney(remainingThb);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Text
          variant={isRow ? 'heading' : 'label'}
          color={isRow ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
          style={styles.heading}>
          {isRow ? trip.name : t('budget.remaining')}
        </Text>
        <Badge
          label={t(`budget.status.${status}`)}
          {...BUDGET_STATUS_BADGES[status]}
        />
      </View>
      <LargeAmount
        text={formatMoney(remainingThb, BAHT, language)}
        color={status === 'over' ? 'danger' : 'textPrimary'}
        isCompact={isRow}
      />
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          t('budget.spentOf', {
            spent: formatMoney(spentThb, BAHT, language),
            total: formatMoney(trip.totalThb, BAHT, language),
          }),
          remainingAtHome && t('budget.aboutLeft', {amount: remainingAtHome}),
        )}
      </Text>
      <SpendingBar summary={summary} />
      {!isRow && categories.length > 0 && (
        <View style={styles.categories}>
          {categories.map(item => (
            <CategoryTotal key={item.category} {...item} />
          ))}
          {categories.length % 2 === 1 && <View style={styles.category} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.lg},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  heading: {flexGrow: 1, flexShrink: 1},
  title: {flex: 1},
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    marginTop: SPACING.sm,
  },
  category: {
    flexBasis: 148,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  fullWidth: {flexBasis: '100%'},
  dot: {width: 8, height: 8, borderRadius: RADII.pill},
});
