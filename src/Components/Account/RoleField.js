import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {SPACING} from '../../Theme/layout';
import {Chip, ChipGroup} from '../Common/Chip';
import {Text} from '../Common/Text';

const ROLES = ['traveller', 'expat', 'local'];

export function RoleField({role, onChange}) {
  const {t} = useLocale();

  return (
    <View role="radiogroup" aria-label={t('profile.role')} style={styles.field}>
      <Text variant="label">{t('profile.role')}</Text>
      <ChipGroup>
        {ROLES.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`roles.${value}`)}
            isSelected={value === role}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textSecondary">
        {t('profile.roleNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.sm}});
