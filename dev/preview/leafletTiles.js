import L from 'leaflet';

// The native layer falls back this many zoom levels when a pack lacks a tile.
const MAX_FALLBACK_LEVEL_COUNT = 3;
const TILE_SIZE_PX = 512;
const MAX_ZOOM = 19;

async function drawStoredTile(canvas, fileSystem, directory, {x, y, z}) {
  for (let level = 0; level <= MAX_FALLBACK_LEVEL_COUNT; level += 1) {
    const scale = 2 ** level;
    const path = `${directory}/${z - level}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`;
    const file = await fileSystem.getUploadPart(path).catch(() => null);
    if (file) {
      const size = TILE_SIZE_PX / scale;
      const image = await createImageBitmap(file);
      canvas
        .getContext('2d')
        .drawImage(
          image,
          (x % scale) * size,
          (y % scale) * size,
          size,
          size,
          0,
          0,
          TILE_SIZE_PX,
          TILE_SIZE_PX,
        );
      canvas.dataset.path = path;
      return;
    }
  }
}

/** Reads a pack's tiles from the fake file system, as the phone reads them from disk. */
export function createStoredTileLayer({directory, maxNativeZoom}, fileSystem) {
  const layer = L.gridLayer({maxNativeZoom, maxZoom: MAX_ZOOM});
  layer.createTile = (coordinates, finishTile) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: TILE_SIZE_PX,
      height: TILE_SIZE_PX,
    });
    drawStoredTile(canvas, fileSystem, directory, coordinates).then(() =>
      finishTile(null, canvas),
    );
    return canvas;
  };
  return layer;
}

/** Requests no tile in airplane mode. */
export function createRemoteTileLayer(
  {urlTemplate, maxNativeZoom, opacity = 1},
  device,
) {
  const layer = L.tileLayer(urlTemplate, {
    maxNativeZoom,
    maxZoom: MAX_ZOOM,
    opacity,
    errorTileUrl: L.Util.emptyImageUrl,
  });
  const buildTileUrl = layer.getTileUrl.bind(layer);
  layer.getTileUrl = coordinates =>
    device.getState().isAirplaneMode
      ? L.Util.emptyImageUrl
      : buildTileUrl(coordinates);
  return layer;
}
