import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {FavouriteButton} from '../Cards/FavouriteButton';
import {IconButton} from '../Common/IconButton';

/** The share and save buttons over a detail's cover. Other props go to FavouriteButton. */
export function DetailActions({shareMessage, ...favouriteProps}) {
  const {t} = useLocale();
  const {shareText} = useHandoff();

  return (
    <>
      <IconButton
        variant="floating"
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareText(shareMessage)}
      />
      <FavouriteButton {...favouriteProps} />
    </>
  );
}
