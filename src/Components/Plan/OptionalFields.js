import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useAreaName} from '../../Hooks/useAreaName';
import {useLocale} from '../../Hooks/useLocale';
import {selectFavourites} from '../../Reducers/favouritesSlice';
import {
  selectCuratedPlaces,
  selectPlacesById,
} from '../../Reducers/placeSelectors';
import {selectAreas} from '../../Reducers/regionSelectors';
import {toggleItem} from '../../Services/lists';
import {getDisplayName} from '../../Services/names';
import {DIETS, MAX_REQUIRED_PLACE_COUNT} from '../../Services/Plan/choices';
import {SPACING} from '../../Theme/layout';
import {AreaSheet} from '../Common/AreaSheet';
import {Card} from '../Common/Card';
import {Chip, ChipGroup} from '../Common/Chip';
import {ChoiceChips} from '../Common/ChoiceChips';
import {ListRow} from '../Common/ListRow';
import {SwitchRow} from '../Common/SwitchRow';
import {Text} from '../Common/Text';
import {FormField} from './FormField';

function StayRow({areaId, onChange}) {
  const {t} = useLocale();
  const places = useSelector(selectCuratedPlaces);
  // A day cannot start by road from an area that only boats reach.
  const areas = useSelector(selectAreas).filter(area =>
    places.some(place => place.areaId === area.id && !place.isBoatOnly),
  );
  const areaName = useAreaName(areaId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Card>
      <ListRow
        icon="bed-outline"
        title={t('plan.form.stay')}
        subtitle={areaName ?? t('plan.form.noStay')}
        onPress={() => setIsSheetVisible(true)}
      />
      <AreaSheet
        isVisible={isSheetVisible}
        areas={areas}
        areaId={areaId}
        noAreaLabel={t('plan.form.noStay')}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

function RequiredPlacesField({placeIds, onChange}) {
  const {t, language} = useLocale();
  const placesById = useSelector(selectPlacesById);
  const [initialIds] = useState(placeIds);
  const favouriteIds = useSelector(selectFavourites)
    .filter(favourite => favourite.targetType === 'place')
    .map(favourite => favourite.targetId);
  const places = [...new Set([...initialIds, ...favouriteIds])]
    .map(id => placesById.get(id))
    .filter(Boolean);
  const isFull = placeIds.length >= MAX_REQUIRED_PLACE_COUNT;

  return (
    <FormField
      title={t('plan.form.required')}
      hint={t('plan.form.requiredHint', {max: MAX_REQUIRED_PLACE_COUNT})}>
      {places.length === 0 && (
        <Text color="textSecondary">{t('plan.form.noFavourites')}</Text>
      )}
      <ChipGroup>
        {places.map(place => (
          <Chip
            key={place.id}
            label={getDisplayName(place, language)}
            icon="heart"
            iconColor="danger"
            isSelected={placeIds.includes(place.id)}
            disabled={isFull && !placeIds.includes(place.id)}
            onPress={() => onChange(toggleItem(placeIds, place.id))}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}

/** `onChange` receives the changed keys of `choices`. */
export function OptionalFields({choices, onChange}) {
  const {t} = useLocale();

  return (
    <>
      <FormField title={t('plan.form.party')} hint={t('plan.form.optional')}>
        <StayRow
          areaId={choices.stayAreaId}
          onChange={stayAreaId => onChange({stayAreaId})}
        />
        <Card style={styles.switchCard}>
          <SwitchRow
            title={t('plan.form.children')}
            subtitle={t('plan.form.childrenHint')}
            isOn={choices.hasChildren}
            onChange={hasChildren => onChange({hasChildren})}
          />
        </Card>
      </FormField>
      <FormField title={t('plan.form.diet')} hint={t('plan.form.optional')}>
        <ChipGroup>
          <ChoiceChips
            options={DIETS.map(diet => ({
              value: diet,
              label: t(`cuisine.${diet}`),
            }))}
            value={choices.diet}
            onChange={diet => onChange({diet})}
          />
        </ChipGroup>
      </FormField>
      <RequiredPlacesField
        placeIds={choices.requiredPlaceIds}
        onChange={requiredPlaceIds => onChange({requiredPlaceIds})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchCard: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
