import {useLocale} from '../../Hooks/useLocale';
import {DIFFICULTY_THEMES} from '../../Theme/trailTheme';
import {Badge} from '../Common/Badge';

export function DifficultyBadge({difficulty}) {
  const {t} = useLocale();
  return (
    <Badge
      {...DIFFICULTY_THEMES[difficulty]}
      label={t(`trails.difficulties.${difficulty}`)}
    />
  );
}
