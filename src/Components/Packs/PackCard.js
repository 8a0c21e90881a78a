import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {cancelPackDownload, downloadPack} from '../../Reducers/packsSlice';
import {selectAreas} from '../../Reducers/regionSelectors';
import {containsPoint} from '../../Services/Map/bounds';
import {formatSize} from '../../Services/Packs/formatSize';
import {pickIllustration} from '../../Theme/illustrations';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Badge} from '../Common/Badge';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {ProgressBar} from '../Common/ProgressBar';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';

const DOWNLOAD = {createAction: downloadPack, icon: 'download-outline'};
const CANCEL = {
  createAction: cancelPackDownload,
  labelKey: 'common.cancel',
  variant: 'secondary',
};
const PRESENTATIONS = {
  none: {tone: 'neutral', button: {...DOWNLOAD, labelKey: 'packs.download'}},
  queued: {tone: 'info', button: CANCEL},
  downloading: {tone: 'info', button: CANCEL},
  ready: {tone: 'success', icon: 'checkmark-circle'},
  failed: {
    tone: 'danger',
    button: {...DOWNLOAD, labelKey: 'common.tryAgain', icon: 'refresh'},
  },
  outdated: {tone: 'warning', button: {...DOWNLOAD, labelKey: 'packs.update'}},
};

/** `pack` comes from selectPacks. */
export function PackCard({pack, onDelete}) {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const isNarrow = useIsNarrowScreen();
  const {tone, icon, button} = PRESENTATIONS[pack.state];
  const isBase = pack.kind === 'base';
  const area = useSelector(selectAreas).find(item =>
    containsPoint(pack.bbox, item),
  );
  const size = formatSize(pack.sizeBytes, locale);
  const isTransferring = button === CANCEL;

  return (
    <Card testID={`pack-${pack.id}`} style={styles.card}>
      <View style={styles.summary}>
        {!isNarrow && (
          <Artwork
            illustration={pickIllustration(
              isBase ? 'island' : (area?.scene ?? 'jungle_trail'),
              pack.id,
            )}
            style={styles.image}
          />
        )}
        <View style={styles.texts}>
          <Text variant="subheading">{pack.name}</Text>
          <Text variant="caption" color="textSecondary">
            {size} · {t(`packs.contents.${pack.kind}`)}
          </Text>
          {pack.state !== 'none' && (
            <Badge
              tone={tone}
              icon={icon}
              label={t(`packs.states.${pack.state}`, {
                percent: Math.round(pack.progress * 100),
              })}
            />
          )}
        </View>
        {pack.isInstalled && !isTransferring && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('packs.deleteNamed', {name: pack.name})}
            onPress={onDelete}
          />
        )}
      </View>
      {pack.state === 'downloading' && (
        <ProgressBar label={pack.name} progress={pack.progress} />
      )}
      {pack.state === 'failed' && (
        <FieldError
          message={t(`packs.failures.${pack.failureCode}`, {
            size: formatSize(pack.sizeBytes + pack.unpackedSizeBytes, locale),
          })}
        />
      )}
      {pack.state === 'failed' && pack.isInstalled && (
        <Text variant="caption" color="textSecondary">
          {t('packs.previousStillWorks')}
        </Text>
      )}
      {button && (
        <Button
          isSmall
          variant={button.variant ?? (isBase ? 'primary' : 'secondary')}
          icon={button.icon}
          label={t(button.labelKey)}
          accessibilityLabel={`${t(button.labelKey)}: ${pack.name}`}
          onPress={() => dispatch(button.createAction(pack.id))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  image: {width: 72, height: 72, borderRadius: RADII.thumbnail},
  texts: {flex: 1, alignItems: 'flex-start', gap: SPACING.xs},
});
