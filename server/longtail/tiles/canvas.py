"""Antialiased drawing of map geometry on one tile."""

from itertools import pairwise

import aggdraw
import numpy as np
import shapely
import shapely.errors
from PIL import Image

from longtail.geodata.mercator import Geometries, Tile, expand_bounds
from longtail.tiles.features import extract_parts
from longtail.tiles.palette import Rgb

TILE_SIZE_PX = 512
PIXELS_PER_POINT = 2
# Geometry is clipped this far outside the tile, which exceeds half of the widest stroke.
CLIP_MARGIN_PX = 80
SIMPLIFY_TOLERANCE_PX = 0.2
MIN_POLYGON_AREA_PX = 3
DASH_LENGTH_PX = 7
DASH_PERIOD_PX = 12
# aggdraw has only butt caps, which leave gaps between strokes of this width or more.
ROUND_CAP_MIN_WIDTH_PX = 3
DOT_SPACING_PX = 32
DOT_RADIUS_PX = 1.3
DOT_OPACITY = 90


class Canvas:
    def __init__(self, tile: Tile, background: Rgb) -> None:
        west, _, east, north = tile.bounds
        self._origin = (west, north)
        self._pixel_size_m = (east - west) / TILE_SIZE_PX
        self._draw = aggdraw.Draw("RGB", (TILE_SIZE_PX, TILE_SIZE_PX), background)
        self.clip_bounds = expand_bounds(tile.bounds, CLIP_MARGIN_PX * self._pixel_size_m)

    def to_image(self) -> Image.Image:
        return Image.frombytes("RGB", (TILE_SIZE_PX, TILE_SIZE_PX), self._draw.tobytes())

    def convert_to_pixels(self, geometries: Geometries) -> Geometries:
        scale = np.array([1, -1]) / self._pixel_size_m
        try:
            clipped = shapely.clip_by_rect(geometries, *self.clip_bounds)
        except shapely.errors.GEOSException:
            # The fast algorithm fails on slivers that collapse at the rectangle's edge.
            clipped = shapely.intersection(
                shapely.make_valid(geometries), shapely.box(*self.clip_bounds)
            )
        return shapely.transform(clipped, lambda xy: (xy - self._origin) * scale)

    def fill_polygons(self, polygons: Geometries, colour: Rgb) -> None:
        polygons = extract_parts(self.convert_to_pixels(polygons), dimension=2)
        polygons = polygons[shapely.area(polygons) > MIN_POLYGON_AREA_PX]
        # The non-zero fill rule needs holes to wind against their shell.
        rings = shapely.get_rings(shapely.orient_polygons(polygons))
        self._draw.polygon(build_path(rings), None, aggdraw.Brush(colour))

    def stroke_lines(self, lines: Geometries, colour: Rgb, width_px: float, opacity: float) -> None:
        lines = extract_parts(self.convert_to_pixels(lines), dimension=1)
        self._draw.line(build_path(lines), aggdraw.Pen(colour, width_px, round(opacity * 255)))
        if width_px >= ROUND_CAP_MIN_WIDTH_PX and opacity == 1:
            ends = shapely.get_coordinates(shapely.boundary(lines))
            self.draw_discs(ends.tolist(), width_px / 2, aggdraw.Brush(colour))

    def stroke_outlines(self, polygons: Geometries, colour: Rgb, width_px: float) -> None:
        """Draw the outer half of the outline, to be covered inside by the polygons' fill."""
        polygons = shapely.simplify(
            self.convert_to_pixels(polygons), SIMPLIFY_TOLERANCE_PX * 2, preserve_topology=False
        )
        buffers = extract_parts(shapely.buffer(polygons, width_px / 2), dimension=2)
        rings = shapely.get_rings(shapely.orient_polygons(buffers))
        self._draw.polygon(build_path(rings), None, aggdraw.Brush(colour))

    def split_into_dashes(self, lines: Geometries) -> Geometries:
        """Dashes are measured along the unclipped lines, so that they continue across tiles."""
        period_m = DASH_PERIOD_PX * self._pixel_size_m
        dash_counts = np.ceil(shapely.length(lines) / period_m).astype(int)
        dash_lines = np.repeat(lines, dash_counts)
        offsets_m = np.concatenate([np.arange(count) for count in dash_counts]) * period_m
        ends = [
            shapely.get_coordinates(shapely.line_interpolate_point(dash_lines, offsets_m + end_m))
            for end_m in (0, DASH_LENGTH_PX * self._pixel_size_m)
        ]
        return np.asarray(shapely.linestrings(np.stack(ends, axis=1)))

    def fill_with_dots(self, polygons: Geometries, colour: Rgb) -> None:
        area = shapely.union_all(shapely.make_valid(self.convert_to_pixels(polygons)))
        steps = np.arange(DOT_SPACING_PX / 2, TILE_SIZE_PX, DOT_SPACING_PX)
        centres = np.stack(np.meshgrid(steps, steps), axis=-1).reshape(-1, 2)
        centres = centres[shapely.contains_xy(area, *centres.T)]
        self.draw_discs(centres.tolist(), DOT_RADIUS_PX, aggdraw.Brush(colour, DOT_OPACITY))

    def draw_discs(self, centres: list[list[float]], radius_px: float, brush: object) -> None:
        # aggdraw grows every filled shape by a quarter of a pixel.
        radius_px -= 0.25
        for x, y in centres:
            box = (x - radius_px, y - radius_px, x + radius_px, y + radius_px)
            self._draw.ellipse(box, None, brush)


def build_path(lines: Geometries) -> aggdraw.Path:
    """Return one path for all `lines`, so that their overlaps are drawn once."""
    lines = shapely.simplify(lines, SIMPLIFY_TOLERANCE_PX, preserve_topology=False)
    points = shapely.get_coordinates(lines).tolist()
    offsets = [0, *np.cumsum(shapely.get_num_coordinates(lines)).tolist()]
    path = aggdraw.Path()
    for start, end in pairwise(offsets):
        if end > start:
            path.moveto(*points[start])
        for x, y in points[start + 1 : end]:
            path.lineto(x, y)
    return path
