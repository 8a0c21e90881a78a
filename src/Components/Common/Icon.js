import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../../Hooks/useTheme';

const MATERIAL_PREFIX = 'mdi:';

/** `name` is an Ionicons name, or `mdi:` and a Material Design Icons name. */
export function Icon({name, size = 20, color = 'textPrimary'}) {
  const {colors} = useTheme();
  const IconSet = name.startsWith(MATERIAL_PREFIX)
    ? MaterialDesignIcons
    : Ionicons;

  return (
    <IconSet
      aria-hidden
      name={name.replace(MATERIAL_PREFIX, '')}
      size={size}
      color={colors[color]}
    />
  );
}
