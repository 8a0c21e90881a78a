"""Import of `content/<region>/guides.yaml`, with bodies in `guides/<id>.<language>.md`."""

import re
from pathlib import Path
from typing import Any

from longtail.content_files import Choice, LoadedRecord, LocalizedText, SourcedFact
from longtail.content_paths import find_path, read_text_file
from longtail.guides.models import Guide, GuideTopic
from longtail.listings.records import ListingRecord
from longtail.listings.references import require_place
from longtail.listings.service import import_listings
from longtail.localization import CONTENT_LANGUAGES, Language
from longtail.regions.models import Region, Scene

# Matches the target of `[text](target)` and of the definition `[label]: target`.
LINK_TARGET = re.compile(r"\](?:\(|:)\s*<?([^\s)>]*)")
PLACE_SCHEME = "place:"
EXTERNAL_SCHEMES = ("https://", "tel:")


class SourceRecord(SourcedFact):
    title: LocalizedText


class GuideRecord(ListingRecord):
    topic: Choice[GuideTopic]
    scene: Choice[Scene]
    summary: LocalizedText
    sources: list[SourceRecord] = []


def validate_links(region: Region, body: str, loaded: LoadedRecord[GuideRecord]) -> None:
    if "![" in body:
        raise loaded.build_error("body", "images are not supported, because guides work offline")
    for target in LINK_TARGET.findall(body):
        if target.startswith(PLACE_SCHEME):
            require_place(region, target.removeprefix(PLACE_SCHEME), loaded, "body")
        elif not target.startswith(EXTERNAL_SCHEMES):
            raise loaded.build_error("body", f"link {target!r} is not place:, https:// or tel:")


def read_bodies(region: Region, loaded: LoadedRecord[GuideRecord]) -> dict[str, str]:
    directory = find_path(loaded.path.parent, "guides")
    bodies = {}
    for language in CONTENT_LANGUAGES:
        path = find_path(directory, f"{loaded.record.id}.{language}.md")
        body = read_text_file(path).strip() if path.exists() else ""
        if body:
            validate_links(region, body, LoadedRecord(path, loaded.record))
            bodies[language.value] = body
        elif language is Language.ENGLISH:
            raise loaded.build_error("body", f"{path} is missing or empty")
    return bodies


def import_guides(region: Region, region_directory: Path) -> int:
    def build_columns(loaded: LoadedRecord[GuideRecord]) -> dict[str, Any]:
        record = loaded.record
        return {
            "topic": record.topic,
            "scene": record.scene,
            "summary": record.summary.to_translations(),
            "body": read_bodies(region, loaded),
            "sources": [
                {
                    "title": source.title.to_translations(),
                    "url": source.source_url,
                    "date": source.source_date,
                }
                for source in record.sources
            ],
        }

    path = region_directory / "guides.yaml"
    return import_listings(region, path, GuideRecord, Guide, build_columns)
