import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectLocationPermission,
  selectPosition,
} from '../../Reducers/deviceSlice';
import {formatCoordinates} from '../../Services/emergency';
import {buildMapUrl} from '../../Services/links';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';
import {LocationPrompt} from '../Sections/LocationPrompt';

function Coordinates({position}) {
  const {t} = useLocale();
  const {shareText} = useHandoff();
  const coordinates = formatCoordinates(position);
  const message = t('emergency.positionMessage', {
    coordinates,
    url: buildMapUrl(position),
  });

  return (
    <Card style={styles.card}>
      <Text variant="metric" align="center" selectable>
        {coordinates}
      </Text>
      <Button
        isSmall
        variant="secondary"
        icon="share-outline"
        label={t('emergency.sharePosition')}
        onPress={() => shareText(message)}
      />
    </Card>
  );
}

export function MyPosition() {
  const {t} = useLocale();
  const position = useSelector(selectPosition);
  const isPermitted = useSelector(selectLocationPermission) === 'granted';

  return (
    <Section title={t('emergency.myPosition')}>
      <LocationPrompt message={t('emergency.locationBenefit')} />
      {isPermitted && !position && (
        <Notice
          tone="info"
          icon="locate-outline"
          title={t('location.searching')}
          message={t('emergency.searchingAdvice')}
        />
      )}
      {position && <Coordinates position={position} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg},
});
