import {useLocale} from '../../Hooks/useLocale';
import {toggleItem} from '../../Services/lists';
import {CATEGORIES_BY_INTEREST} from '../../Services/Plan/choices';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {Chip, ChipGroup} from '../Common/Chip';
import {FormField} from './FormField';

export function InterestsField({interests, error, onChange}) {
  const {t} = useLocale();

  return (
    <FormField
      title={t('plan.form.interests')}
      hint={t('plan.form.chosenCount', {total: interests.length})}
      error={error}>
      <ChipGroup>
        {Object.entries(CATEGORIES_BY_INTEREST).map(
          ([interest, [category]]) => (
            <Chip
              key={interest}
              label={t(`plan.interests.${interest}`)}
              icon={CATEGORY_THEMES[category].icon}
              iconColor={CATEGORY_THEMES[category].color}
              isSelected={interests.includes(interest)}
              onPress={() => onChange(toggleItem(interests, interest))}
            />
          ),
        )}
      </ChipGroup>
    </FormField>
  );
}
