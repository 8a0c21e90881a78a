"""Import of `content/phrasebook/`: `phrases/<topic>.yaml`, `terms.yaml` and `lessons.yaml`."""

from collections.abc import Collection
from pathlib import Path

from pydantic import ValidationError
from ruamel.yaml import YAML
from ruamel.yaml.error import YAMLError

from longtail.content_files import ContentError, LoadedRecord, load_records
from longtail.content_paths import find_optional_paths, find_path, list_yaml_paths
from longtail.phrasebook.records import LessonRecord, PhraseRecord, TermRecord, TermsDocument
from longtail.phrasebook.schemas import Lesson, LessonPhrase, LessonText, Phrase, Phrasebook
from longtail.phrasebook.service import publish_phrasebook
from longtail.phrasebook.templates import build_phrases
from longtail.places.service import list_curated_places
from longtail.regions.service import list_live_regions


def load_terms(path: Path) -> TermsDocument:
    if not path.exists():
        return TermsDocument()
    try:
        return TermsDocument.model_validate(YAML(typ="safe").load(path) or {})
    except ValidationError as error:
        problems = [
            f"{path}: field {'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise ContentError("\n".join(problems)) from error
    except (OSError, ValueError, YAMLError) as error:
        raise ContentError(f"{path}: {' '.join(str(error).split())}") from error


def list_place_terms() -> list[TermRecord]:
    return [
        TermRecord(
            id=place.id,
            th=place.name_th,
            en=place.name,
            romanised=place.name,
            zh=place.name,
            ru=place.name,
            de=place.name,
        )
        for region in list_live_regions()
        for place in list_curated_places(region)
        if place.name_th
    ]


def load_phrases(directory: Path) -> dict[str, Phrase]:
    """Return the phrases by id, with templates expanded."""
    terms = load_terms(find_path(directory, "terms.yaml"))
    terms_by_slot = {
        "{dish}": terms.dish,
        "{allergen}": terms.allergen,
        "{place}": list_place_terms(),
    }
    loaded_records = load_records(list_yaml_paths(find_path(directory, "phrases")), PhraseRecord)
    phrases_by_id: dict[str, Phrase] = {}
    for loaded in loaded_records:
        for phrase in build_phrases(loaded.record, loaded.path.stem.lower(), terms_by_slot):
            if phrases_by_id.setdefault(phrase.id, phrase) is not phrase:
                raise loaded.build_error("id", f"{phrase.id} is used twice after expansion")
    for loaded in loaded_records:
        for reply_id in loaded.record.replies:
            if reply_id not in phrases_by_id:
                raise loaded.build_error("replies", f"{reply_id} is not a phrase")
    return phrases_by_id


def build_lesson(loaded: LoadedRecord[LessonRecord], known_phrase_ids: Collection[str]) -> Lesson:
    record = loaded.record
    if not record.phrase_ids or len(set(record.phrase_ids)) < len(record.phrase_ids):
        raise loaded.build_error("phrase_ids", "expected one or more ids, none repeated")
    for phrase_id in record.phrase_ids:
        if phrase_id not in known_phrase_ids:
            raise loaded.build_error("phrase_ids", f"{phrase_id} is not a phrase")
    for phrase_id in record.audio_urls:
        if phrase_id not in record.phrase_ids:
            raise loaded.build_error("audio_urls", f"{phrase_id} is not in phrase_ids")
    return Lesson(
        id=record.id,
        title=LessonText.model_validate(record.title),
        summary=LessonText.model_validate(record.summary),
        note=LessonText.model_validate(record.note) if record.note else None,
        phrases=[
            LessonPhrase(phrase_id=phrase_id, audio_url=record.audio_urls.get(phrase_id))
            for phrase_id in record.phrase_ids
        ],
    )


def import_phrasebook(directory: Path) -> dict[str, int]:
    """Publish the phrasebook of `directory`, whose files are optional. Returns counts per kind."""
    phrases_by_id = load_phrases(directory)
    lesson_records = load_records(find_optional_paths(directory, "lessons.yaml"), LessonRecord)
    lessons = [build_lesson(loaded, phrases_by_id) for loaded in lesson_records]
    publish_phrasebook(Phrasebook(phrases=list(phrases_by_id.values()), lessons=lessons))
    return {"phrases": len(phrases_by_id), "lessons": len(lessons)}
