"""Elevation bands and contour lines from a grid of heights."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import shapely
from contourpy import FillType, LineType, contour_generator
from numpy.typing import NDArray
from PIL import Image, TiffImagePlugin
from scipy import ndimage

from longtail.content_files import ContentError
from longtail.geodata.mercator import Coordinates, Geometries, project_coordinates
from longtail.tiles.features import Layer, extract_parts

BAND_LAYERS_BY_HEIGHT_M = {
    60: Layer.RELIEF_60,
    130: Layer.RELIEF_130,
    210: Layer.RELIEF_210,
    290: Layer.RELIEF_290,
    370: Layer.RELIEF_370,
}
CONTOUR_INTERVAL_M = 20
INDEX_CONTOUR_INTERVAL_M = 100
# The surface includes trees and buildings, which would draw lower contours all over the plains.
LOWEST_CONTOUR_M = 40
MIN_CONTOUR_LENGTH_M = 300
SMOOTHING_CELL_COUNT = 1.2
UPSAMPLING_FACTOR = 2
# Heights fall to zero over this many cells, so that hills do not end in a straight edge.
FEATHER_CELL_COUNT = 20
SIMPLIFY_TOLERANCE_M = 0.4

PIXEL_SCALE_TAG = 33550
TIEPOINT_TAG = 33922


@dataclass(frozen=True)
class HeightGrid:
    """`heights_m[row, column]` lies at `(x[column], y[row])`; both axes ascend."""

    x: Coordinates
    y: Coordinates
    heights_m: NDArray[np.float64]


def build_edge_ramp(cell_count: int) -> NDArray[np.float64]:
    edge_distances = np.minimum(np.arange(cell_count), np.arange(cell_count)[::-1])
    return np.sin(np.minimum(edge_distances / FEATHER_CELL_COUNT, 1) * np.pi / 2)


def read_height_grid(path: Path) -> HeightGrid:
    """Read a single-band GeoTIFF in EPSG:4326, smoothed for drawing."""
    try:
        with TiffImagePlugin.TiffImageFile(path) as image:
            lng_step, lat_step, _ = image.tag_v2[PIXEL_SCALE_TAG]
            west, north = image.tag_v2[TIEPOINT_TAG][3:5]
            heights_m = np.asarray(image.convert("F"), dtype=np.float64)[::-1]
    except (OSError, SyntaxError, KeyError, Image.DecompressionBombError) as error:
        raise ContentError(f"{path}: not a single-band GeoTIFF: {error!r}") from error
    if abs(west) > 180 or abs(north) > 90:
        raise ContentError(f"{path}: origin ({west}, {north}) is not in EPSG:4326")

    row_count, column_count = heights_m.shape
    heights_m = np.nan_to_num(heights_m).clip(min=0)
    heights_m *= np.outer(build_edge_ramp(row_count), build_edge_ramp(column_count))
    heights_m = ndimage.gaussian_filter(heights_m, SMOOTHING_CELL_COUNT)
    heights_m = ndimage.zoom(heights_m, UPSAMPLING_FACTOR)
    south_west, north_east = project_coordinates(
        [
            (west + lng_step / 2, north - lat_step * (row_count - 0.5)),
            (west + lng_step * (column_count - 0.5), north - lat_step / 2),
        ]
    )
    x = np.linspace(south_west[0], north_east[0], heights_m.shape[1])
    # Mercator stretches latitude unevenly, so each row is projected.
    lats = north - lat_step * np.linspace(row_count - 0.5, 0.5, heights_m.shape[0])
    y = project_coordinates(np.column_stack([np.zeros_like(lats), lats]))[:, 1]
    return HeightGrid(x, y, heights_m)


def build_band_layers(grid: HeightGrid, land: shapely.Geometry) -> dict[Layer, Geometries]:
    generator = contour_generator(grid.x, grid.y, grid.heights_m, fill_type=FillType.OuterOffset)
    layers = {}
    for height_m, layer in BAND_LAYERS_BY_HEIGHT_M.items():
        polygons = []
        for points, offsets in zip(*generator.filled(height_m, np.inf), strict=True):
            shell, *holes = np.split(points, offsets[1:-1])
            polygons.append(shapely.Polygon(shell, holes))
        band = shapely.make_valid(shapely.MultiPolygon(polygons).simplify(SIMPLIFY_TOLERANCE_M))
        layers[layer] = extract_parts([shapely.intersection(band, land)], dimension=2)
    return layers


def build_contour_layers(grid: HeightGrid) -> dict[Layer, Geometries]:
    generator = contour_generator(grid.x, grid.y, grid.heights_m, line_type=LineType.Separate)
    lines_by_layer: dict[Layer, list[shapely.LineString]] = {}
    for height_m in range(LOWEST_CONTOUR_M, int(grid.heights_m.max()) + 1, CONTOUR_INTERVAL_M):
        layer = Layer.CONTOUR if height_m % INDEX_CONTOUR_INTERVAL_M else Layer.INDEX_CONTOUR
        lines = [shapely.LineString(np.asarray(points)) for points in generator.lines(height_m)]
        lines_by_layer.setdefault(layer, []).extend(
            line for line in lines if line.length > MIN_CONTOUR_LENGTH_M
        )
    return {
        layer: shapely.simplify(np.array(lines), SIMPLIFY_TOLERANCE_M, preserve_topology=False)
        for layer, lines in lines_by_layer.items()
    }
