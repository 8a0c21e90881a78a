import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {BUDGETS} from '../../Services/Plan/choices';
import {RADII, SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {FormField} from './FormField';

function BudgetOption({budget, isSelected, onPress}) {
  const {t} = useLocale();
  const {colors} = useTheme();
  const isNarrow = useIsNarrowScreen();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isNarrow && styles.wideOption,
        isSelected
          ? {backgroundColor: colors.primarySubtle, borderColor: colors.primary}
          : {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <View style={styles.name}>
        {isSelected && (
          <Icon name="checkmark-circle" size={16} color="primary" />
        )}
        <Text variant="subheading">{t(`plan.budgets.${budget}.name`)}</Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`plan.budgets.${budget}.limit`)}
      </Text>
    </Touchable>
  );
}

export function BudgetField({value, onChange}) {
  const {t} = useLocale();

  return (
    <FormField title={t('plan.form.budget')} hint={t('plan.form.budgetHint')}>
      <View
        role="radiogroup"
        aria-label={t('plan.form.budget')}
        style={styles.row}>
        {BUDGETS.map(budget => (
          <BudgetOption
            key={budget}
            budget={budget}
            isSelected={budget === value}
            onPress={() => onChange(budget)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.thumbnail,
  },
  wideOption: {
    flexBasis: '100%',
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  name: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
