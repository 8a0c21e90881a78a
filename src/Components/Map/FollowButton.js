import {useLocale} from '../../Hooks/useLocale';
import {IconButton} from '../Common/IconButton';

/** Stands out while the map has left the user's position. `camera` comes from useFollowCamera. */
export function FollowButton({camera}) {
  const {t} = useLocale();

  return (
    <IconButton
      variant={camera.isFollowing ? 'floating' : 'primary'}
      icon="locate-outline"
      label={t('navigation.follow')}
      onPress={camera.follow}
    />
  );
}
