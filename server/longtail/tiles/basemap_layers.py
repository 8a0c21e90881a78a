"""Sorts the basemap's features into the renderer's layers."""

from collections import defaultdict

import shapely
from shapely.geometry.base import BaseGeometry

from longtail.geodata.basemap import Basemap, Feature
from longtail.geodata.mercator import Geometries
from longtail.tiles.features import Layer, extract_parts

LANDUSE_KINDS_BY_LAYER = {
    Layer.URBAN: "residential commercial industrial school college university hospital aerodrome",
    Layer.FOREST: "wood forest scrub wetland",
    Layer.PARK: "park garden golf_course grass pitch playground recreation_ground cemetery",
    Layer.SAND: "beach sand",
    Layer.PAVEMENT: "pedestrian pier dam",
}
WATERWAY_KINDS_BY_LAYER = {Layer.RIVER: "river canal", Layer.STREAM: "stream"}
ROAD_KINDS_BY_LAYER = {
    Layer.PRIMARY_ROAD: "motorway trunk primary",
    Layer.SECONDARY_ROAD: "secondary motorway_link trunk_link primary_link",
    Layer.TERTIARY_ROAD: "tertiary secondary_link tertiary_link",
    Layer.MINOR_ROAD: "residential unclassified living_street road pedestrian",
    Layer.SERVICE_ROAD: "service taxiway",
    Layer.PATH: "track path bridleway",
    Layer.FOOTWAY: "footway steps cycleway",
    Layer.PIER: "pier",
    Layer.RUNWAY: "runway",
}
LAKE_KINDS = {"water", "lake", "river", "swimming_pool"}


def index_by_kind(kinds_by_layer: dict[Layer, str]) -> dict[str, Layer]:
    return {kind: layer for layer, kinds in kinds_by_layer.items() for kind in kinds.split()}


LANDUSE_LAYERS = index_by_kind(LANDUSE_KINDS_BY_LAYER)
WATERWAY_LAYERS = index_by_kind(WATERWAY_KINDS_BY_LAYER)
ROAD_LAYERS = index_by_kind(ROAD_KINDS_BY_LAYER)
LINE_LAYERS = {*WATERWAY_LAYERS.values(), *ROAD_LAYERS.values()}


def find_layer(source_layer: str, feature: Feature) -> Layer | None:
    match source_layer:
        case "earth":
            return Layer.LAND
        case "landuse":
            return LANDUSE_LAYERS.get(feature.kind)
        case "roads":
            return ROAD_LAYERS.get(feature.kind_detail)
        case "buildings":
            return Layer.BUILDING
        case "water" if feature.geometry.area:
            return Layer.LAKE if feature.kind in LAKE_KINDS else None
        case "water":
            return WATERWAY_LAYERS.get(feature.kind)
    return None


def build_basemap_layers(basemap: Basemap) -> dict[Layer, Geometries]:
    geometries_by_layer: dict[Layer, list[BaseGeometry]] = defaultdict(list, {Layer.LAND: []})
    for source_layer, features in basemap.features_by_layer.items():
        for feature in features:
            if layer := find_layer(source_layer, feature):
                geometries_by_layer[layer].append(feature.geometry)
    layers = {
        layer: extract_parts(geometries, dimension=1 if layer in LINE_LAYERS else 2)
        for layer, geometries in geometries_by_layer.items()
    }
    # The coastline is the outline of the land, which must not follow the source tiles' edges.
    layers[Layer.LAND] = extract_parts([shapely.union_all(layers[Layer.LAND])], dimension=2)
    return layers
