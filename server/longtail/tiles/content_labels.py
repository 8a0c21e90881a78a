"""Label candidates from curated content, which are drawn with and without open data."""

from collections.abc import Sequence
from pathlib import Path

from longtail.geodata.mercator import project_coordinates
from longtail.places.enums import Kind
from longtail.places.models import Place
from longtail.regions.models import Area
from longtail.tiles.features import MAX_ZOOM, Label, LabelKind
from longtail.tiles.overview import load_map_records
from longtail.tiles.records import LabelRecord

AREA_ZOOMS = (10, 14)
LANDMARK_MIN_ZOOMS_BY_PRIORITY = {5: 13, 4: 14, 3: 14, 2: 15, 1: 15}
VENUE_MIN_ZOOM = 15


def build_label(
    kind: LabelKind, source: Area | Place | LabelRecord, zooms: tuple[int, int]
) -> Label:
    x, y = project_coordinates((source.lng, source.lat)).tolist()
    is_major = kind in (LabelKind.CITY, LabelKind.AREA)
    return Label(kind, source.name, x, y, *zooms, source.name_th if is_major else None)


def build_place_label(place: Place) -> Label:
    is_sight = place.category.kind is Kind.DO
    min_zoom = LANDMARK_MIN_ZOOMS_BY_PRIORITY[place.priority] if is_sight else VENUE_MIN_ZOOM
    return build_label(LabelKind.LANDMARK, place, (min_zoom, MAX_ZOOM))


def build_content_labels(
    directory: Path, areas: Sequence[Area], places: Sequence[Place]
) -> list[Label]:
    records = load_map_records(directory, "labels.yaml", LabelRecord)
    labels = [
        build_label(LabelKind(record.kind), record, (record.min_zoom, record.max_zoom))._replace(
            side=record.side
        )
        for record in records
    ]
    record_ids = {record.id for record in records}
    labels += [
        build_label(LabelKind.AREA, area, AREA_ZOOMS) for area in areas if area.id not in record_ids
    ]
    return labels + [build_place_label(place) for place in places]
