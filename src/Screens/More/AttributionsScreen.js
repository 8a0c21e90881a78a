import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, RowGroup} from '../../Components/Common/Card';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {Text} from '../../Components/Common/Text';
import {FactRow} from '../../Components/Detail/FactRow';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlaces} from '../../Reducers/placeSelectors';
import {joinDetails} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {SPACING} from '../../Theme/layout';

const CREDITS = [
  {
    key: 'openStreetMap',
    icon: 'map-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {key: 'terrain', icon: 'mdi:terrain'},
  {key: 'tourismAuthority', icon: 'business-outline'},
  {key: 'dictionary', icon: 'language-outline'},
  {key: 'sentences', icon: 'chatbubbles-outline'},
  {key: 'currencies', icon: 'cash-outline'},
  {key: 'guide', icon: 'book-outline'},
  {key: 'fonts', icon: 'text-outline'},
  {key: 'icons', icon: 'shapes-outline'},
];

export function AttributionsScreen() {
  const {t, language} = useLocale();
  const {openUrl} = useHandoff();
  const places = useSelector(selectPlaces);
  const photoCredits = useMemo(
    () =>
      places.flatMap(place =>
        (place.photos ?? []).map(photo => ({place, photo})),
      ),
    [places],
  );

  const header = (
    <View style={styles.header}>
      <RowGroup>
        {CREDITS.map(({key, icon, url}) => (
          <FactRow
            key={key}
            icon={icon}
            title={t(`attributions.${key}.title`)}
            subtitle={t(`attributions.${key}.detail`)}
            onPress={url && (() => openUrl(url))}
          />
        ))}
      </RowGroup>
      {photoCredits.length > 0 && (
        <Text variant="heading" role="heading">
          {t('attributions.photos')}
        </Text>
      )}
    </View>
  );

  function renderCredit({item: {place, photo}}) {
    return (
      <Card>
        <ListRow
          title={getDisplayName(place, language)}
          subtitle={joinDetails(photo.author, photo.licence)}
          onPress={photo.sourcePageUrl && (() => openUrl(photo.sourcePageUrl))}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('attributions.title')} />
      <ScreenList
        data={photoCredits}
        ListHeaderComponent={header}
        renderItem={renderCredit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.xl, paddingBottom: SPACING.md},
});
