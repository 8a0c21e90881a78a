import {Chip} from './Chip';

/** Chips of which at most one is selected. `options` are `{value, label, icon?}`; none is null. */
export function ChoiceChips({options, value, onChange, iconColor}) {
  return options.map(option => (
    <Chip
      key={option.value}
      label={option.label}
      icon={option.icon}
      iconColor={iconColor}
      isSelected={option.value === value}
      onPress={() => onChange(option.value === value ? null : option.value)}
    />
  ));
}
