import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {requestRegion} from '../../Reducers/catalogSlice';
import {selectRegion, selectRegions} from '../../Reducers/regionSelectors';
import {getDisplayName, getSecondaryName} from '../../Services/names';
import {pickIllustration} from '../../Theme/illustrations';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Badge} from '../Common/Badge';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const isLive = region => region.status === 'live';

function LiveRegion({region, isSelected, onPress}) {
  const {colors} = useTheme();
  const {language} = useLocale();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        {borderColor: isSelected ? colors.primary : colors.border},
      ]}>
      <Artwork
        illustration={{scene: region.scene, palette: 'midday'}}
        style={styles.cover}
      />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="heading">{getDisplayName(region, language)}</Text>
          <Text variant="caption" color="textSecondary">
            {region.tagline}
          </Text>
        </View>
        {isSelected && (
          <Icon name="checkmark-circle" size={26} color="primary" />
        )}
      </View>
    </Touchable>
  );
}

function ComingRegion({region}) {
  const {t, language} = useLocale();
  const isLargeText = useIsLargeText();

  return (
    <ListRow
      accessible
      title={getDisplayName(region, language)}
      subtitle={getSecondaryName(region, language)}
      leading={
        <Artwork
          illustration={pickIllustration(region.scene, region.id)}
          style={styles.thumbnail}
        />
      }
      value={isLargeText && t('regions.comingSoon')}
      trailing={!isLargeText && <Badge label={t('regions.comingSoon')} />}
      style={styles.row}
    />
  );
}

export function RegionSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const regions = useSelector(selectRegions);
  const currentRegion = useSelector(selectRegion);

  function chooseRegion(region) {
    if (region.id !== currentRegion.id) {
      dispatch(requestRegion(region.id));
    }
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('regions.title')} onClose={onClose}>
      {regions.length === 0 && (
        <Text color="textSecondary">{t('regions.notLoaded')}</Text>
      )}
      {regions.filter(isLive).map(region => (
        <LiveRegion
          key={region.id}
          region={region}
          isSelected={region.id === currentRegion.id}
          onPress={() => chooseRegion(region)}
        />
      ))}
      {regions
        .filter(region => !isLive(region))
        .map(region => (
          <ComingRegion key={region.id} region={region} />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderRadius: RADII.card, overflow: 'hidden'},
  cover: {height: 120},
  caption: {flexDirection: 'row', alignItems: 'center', padding: SPACING.md},
  texts: {flex: 1},
  row: {paddingHorizontal: 0, paddingVertical: 0},
  thumbnail: {width: 52, height: 52, borderRadius: RADII.thumbnail},
});
