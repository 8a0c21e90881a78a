import {Icon} from './Icon';
import {ListRow} from './ListRow';

export function RadioRow({isSelected, ...props}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'borderStrong'}
        />
      }
      {...props}
    />
  );
}
