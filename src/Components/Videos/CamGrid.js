import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useHandoff} from '../../Hooks/useHandoff';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {Text} from '../Common/Text';
import {Thumbnail} from './Thumbnail';

function CamCard({cam}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {openUrl} = useHandoff();
  const openCam = () =>
    cam.streamUrl
      ? navigation.navigate(ROUTES.CAM_PLAYER, {camId: cam.id})
      : openUrl(cam.pageUrl);

  return (
    <Card
      onPress={openCam}
      style={isLargeText ? styles.fullWidth : styles.halfWidth}>
      <Thumbnail
        listing={cam}
        icon={cam.streamUrl ? 'play' : 'open-outline'}
        aspectRatio={isLargeText ? 2.5 : 1.5}
      />
      <View style={styles.texts}>
        <Text variant="label">{cam.name}</Text>
        <Text variant="caption" color="textSecondary">
          {cam.streamUrl ? cam.provider : t('cams.opensInBrowser')}
        </Text>
      </View>
    </Card>
  );
}

export function CamGrid({cams}) {
  const {t} = useLocale();
  const isOnline = useSelector(selectIsOnline);

  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={t('cams.needsSignal')}
          message={t('player.offlineMessage')}
        />
      )}
      <View style={styles.grid}>
        {cams.map(cam => (
          <CamCard key={cam.id} cam={cam} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  halfWidth: {width: '48.3%'},
  fullWidth: {width: '100%'},
  texts: {padding: SPACING.md},
});
