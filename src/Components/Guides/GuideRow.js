import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {ROUTES} from '../../Services/routeNames';
import {pickSceneIllustration} from '../../Theme/listingTheme';
import {RowCard} from '../Cards/RowCard';
import {Badge} from '../Common/Badge';

/** `onOpen` runs before the guide opens. */
export function GuideRow({guide, onOpen}) {
  const {t} = useLocale();
  const navigation = useNavigation();

  function handlePress() {
    onOpen?.();
    navigation.navigate(ROUTES.GUIDE, {guideId: guide.id});
  }

  return (
    <RowCard
      title={guide.title}
      details={guide.summary}
      illustration={pickSceneIllustration(guide)}
      onPress={handlePress}>
      <Badge label={t(`guides.topics.${guide.topic}`)} />
    </RowCard>
  );
}
