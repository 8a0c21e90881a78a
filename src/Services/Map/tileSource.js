import {containsPoint} from './bounds';

const MAX_SERVER_ZOOM = 17;

/** Returns the most detailed installed pack that covers `center`, or else the base pack. */
export function findPackAt(installedPacks, center, zoom) {
  const basePacks = installedPacks.filter(pack => pack.kind === 'base');
  const basePack =
    basePacks.find(pack => containsPoint(pack.bbox, center)) ?? basePacks[0];
  if (basePack && zoom <= basePack.maxZoom) {
    return basePack;
  }
  return (
    installedPacks.find(
      pack => pack.kind === 'area' && containsPoint(pack.bbox, center),
    ) ?? basePack
  );
}

/** The `tiles` prop of the MapView adapter. With `pack`, tiles come from its directory alone. */
export function buildTileSource({apiUrl, isDark, pack}) {
  const style = isDark && !pack ? 'dark' : 'light';
  return {
    urlTemplate: `${apiUrl}/api/v1/tiles/${style}/{z}/{x}/{y}.png`,
    maxNativeZoom: pack?.maxZoom ?? MAX_SERVER_ZOOM,
    directory: pack ? `${pack.directory}/tiles` : null,
  };
}
