import {useLocale} from '../../Hooks/useLocale';
import {toggleItem} from '../../Services/lists';
import {Chip, ChipRow} from '../Common/Chip';
import {MAP_LAYERS} from './mapLayers';
import {SAVED_LAYER} from './useMapPins';

const LAYERS = {
  ...MAP_LAYERS,
  [SAVED_LAYER]: {titleKey: 'map.layers.saved', icon: 'heart-outline'},
};
export const ALL_LAYERS = Object.keys(LAYERS);

export function LayerChips({visibleLayers, onChange, children}) {
  const {t} = useLocale();

  return (
    <ChipRow>
      {Object.entries(LAYERS).map(([layer, {titleKey, icon}]) => {
        const isVisible = visibleLayers.includes(layer);
        return (
          <Chip
            key={layer}
            label={t(titleKey)}
            icon={isVisible ? 'checkmark' : icon}
            isSelected={isVisible}
            onPress={() => onChange(toggleItem(visibleLayers, layer))}
          />
        );
      })}
      {children}
    </ChipRow>
  );
}
