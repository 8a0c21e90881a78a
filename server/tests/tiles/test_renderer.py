from io import BytesIO

import numpy as np
import pytest
import shapely
from PIL import Image

from longtail.config import SERVER_DIRECTORY
from longtail.geodata.basemap import Basemap
from longtail.geodata.mercator import Tile, expand_bounds, list_tiles, project_coordinates
from longtail.tiles.features import Label, LabelKind, Layer, MapFeatures, load_features
from longtail.tiles.label_layout import lay_out_labels
from longtail.tiles.overview import build_overview_layers
from longtail.tiles.palette import Style, get_colours
from longtail.tiles.renderer import Renderer
from longtail.tiles.sources import get_feature_path, store_basemap_features
from longtail.tiles.text import REGULAR_FONT, rasterize_lines, shape_text
from tests.support.open_data import ROADS, write_basemap, write_hill

TILE = Tile(15, 25331, 15670)
WEST, SOUTH, EAST, NORTH = TILE.bounds
BOUNDS = expand_bounds(TILE.bounds, 50_000)
LAND = {Layer.LAND: np.array([shapely.box(*BOUNDS)])}


def render_pixels(layers, labels=(), tile=TILE, style=Style.LIGHT, bounds=BOUNDS):
    data = Renderer(MapFeatures(bounds, layers, list(labels))).render_tile(tile, style)
    return np.asarray(Image.open(BytesIO(data)).convert("RGB"))


def count_pixels(pixels, colour_name, style=Style.LIGHT):
    return (pixels == get_colours(style)[colour_name]).all(axis=2).sum()


def find_tile(lng, lat, zoom):
    return list_tiles((lng, lat, lng + 1e-6, lat + 1e-6), range(zoom, zoom + 1))[0]


def rasterize_text(text):
    return rasterize_lines([shape_text(text, REGULAR_FONT, 40)], 48, 0)


@pytest.mark.parametrize("style", Style)
def test_land_has_the_exact_colour_of_its_style_up_to_the_edges(style):
    assert count_pixels(render_pixels(LAND, style=style), "land", style) == 512 * 512


def test_label_across_a_tile_edge_is_complete():
    middle_y = (SOUTH + NORTH) / 2
    centred_label = Label(LabelKind.AREA, "Patong", (WEST + EAST) / 2, middle_y, 8)
    edge_label = centred_label._replace(x=EAST)

    tiles = [TILE, TILE._replace(x=TILE.x + 1)]
    joined_pixels = np.hstack([render_pixels(LAND, [edge_label], tile) for tile in tiles])

    assert (joined_pixels[:, 256:768] == render_pixels(LAND, [centred_label])).all()


def test_colliding_labels_keep_the_more_important_one():
    labels = [
        Label(kind, kind, WEST + 600, SOUTH + 600, 8)
        for kind in (LabelKind.VILLAGE, LabelKind.CITY)
    ]

    [label] = lay_out_labels(labels, TILE.zoom)[TILE.x, TILE.y]

    assert label.style.size_pt == 14


def test_road_name_longer_than_its_stretch_is_left_out():
    label = Label(LabelKind.MINOR_ROAD, "Soi Rommanee", WEST, SOUTH, 8, max_length_m=60)

    assert lay_out_labels([label], TILE.zoom) == {}


def test_tone_mark_stacks_above_the_vowel_of_sara_am():
    assert rasterize_text("น้ำตก").top < rasterize_text("นำตก").top - 4


def test_tone_mark_moves_left_of_a_tall_consonant():
    def get_mark(text):
        glyph_id, x, _ = shape_text(text, REGULAR_FONT, 40).glyphs[1]
        return glyph_id, x

    assert get_mark("ป่า") != get_mark("บ่า")


def test_map_fades_into_the_sea_where_its_data_ends():
    pixels = render_pixels(LAND, bounds=(*BOUNDS[:3], NORTH))

    assert count_pixels(pixels[:1], "water") == 512


@pytest.mark.parametrize(("zoom", "colour_name"), [(15, "road"), (13, "relief_210")])
def test_basemap_and_elevation_are_drawn(tmp_path, zoom, colour_name):
    write_basemap(tmp_path / "basemap.pmtiles", ROADS)
    write_hill(tmp_path / "elevation.tif", height_m=280)
    basemap = Basemap(tmp_path / "basemap.pmtiles")
    digest = store_basemap_features(basemap, tmp_path / "elevation.tif", tmp_path)
    layers = load_features(get_feature_path(tmp_path, digest)).layers

    pixels = render_pixels(layers, tile=find_tile(98.3, 7.81, zoom))

    assert count_pixels(pixels, colour_name) > 100


def test_shipped_overview_has_roads_and_hills_on_the_island():
    layers = build_overview_layers(SERVER_DIRECTORY / "content/phuket/map", [], [])
    big_buddha = shapely.Point(project_coordinates((98.3128, 7.8276)))

    assert shapely.contains(layers[Layer.RELIEF_210], big_buddha).any()
    assert shapely.dwithin(layers[Layer.COARSE_ROAD], big_buddha, 2000).any()
