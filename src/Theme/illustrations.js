import {ILLUSTRATIONS} from '../Assets/Illustrations';
import {CATEGORY_THEMES} from './categoryTheme';

const HASH_MODULUS = 2147483647;

function hashText(text) {
  let hash = 7;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/**
 * Chooses a palette and mirroring for `scene` from the record's `id`.
 * The palette advances when it equals that of `previous`, the adjacent card's illustration.
 */
export function pickIllustration(scene, id, previous) {
  const palettes = Object.keys(ILLUSTRATIONS[scene]);
  const hash = hashText(id);
  const isRepeated =
    previous?.scene === scene &&
    previous.palette === palettes[hash % palettes.length];
  return {
    scene,
    palette: palettes[(hash + (isRepeated ? 1 : 0)) % palettes.length],
    isMirrored: Math.floor(hash / palettes.length) % 2 === 1,
  };
}

export function pickPlaceIllustration(place, previous) {
  const isSeafood =
    place.category === 'restaurant' && place.cuisines?.includes('seafood');
  const defaultScene = isSeafood
    ? 'seafood'
    : CATEGORY_THEMES[place.category].scene;
  return pickIllustration(place.scene ?? defaultScene, place.id, previous);
}

/** Returns one illustration per place, such that no two adjacent ones are the same. */
export function pickPlaceIllustrations(places) {
  const illustrations = [];
  for (const place of places) {
    illustrations.push(pickPlaceIllustration(place, illustrations.at(-1)));
  }
  return illustrations;
}
