"""Import and lookup of the files in `<OPEN_DATA_DIRECTORY>/language/`."""

from collections.abc import Collection, Sequence
from concurrent.futures import Future
from dataclasses import dataclass
from pathlib import Path

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, any_, delete, func, literal, select

from longtail.content_paths import find_path
from longtail.dictionary.models import DictionaryEntry, DictionaryImport, ExampleSentence
from longtail.dictionary.senses import choose_senses
from longtail.dictionary.tsv import read_rows
from longtail.extensions import db
from longtail.localization import Language
from longtail.media_files import compute_file_digest
from longtail.phrasebook import words
from longtail.process_pool import ProcessPool

DICTIONARY_FILE_NAME = "volubilis.tsv.gz"
FREQUENCIES_FILE_NAME = "thai_word_frequencies.tsv.gz"
SENTENCES_FILE_NAME = "tatoeba_en_th.tsv"
COPY_ENTRIES = "COPY dictionary_entries (language, term, texts) FROM STDIN"


EntryRow = tuple[str, str, str]

parser_pool = ProcessPool(1)


@dataclass(frozen=True)
class LanguageImport:
    directory: Path
    digest: str
    is_unchanged: bool
    entry_rows: Future[list[EntryRow]] | None


def build_entry_rows(directory: Path) -> list[EntryRow]:
    senses = choose_senses(
        find_path(directory, DICTIONARY_FILE_NAME), find_path(directory, FREQUENCIES_FILE_NAME)
    )
    return [
        (language.value, term, to_json(sense.texts).decode())
        for (language, term), sense in senses.items()
    ]


def store_entries(rows: list[EntryRow]) -> None:
    with db.session.connection().connection.cursor().copy(COPY_ENTRIES) as copy:
        for row in rows:
            copy.write_row(row)


def store_sentences(path: Path) -> None:
    db.session.add_all(
        ExampleSentence(id=index, english=english, thai=thai)
        for index, (english, thai) in enumerate(read_rows(path, ("english", "thai")))
        if english and thai
    )


def start_language_import(directory: Path) -> LanguageImport:
    """Start parsing the dictionary in another process. Each file in `directory` is optional."""
    file_names = (DICTIONARY_FILE_NAME, FREQUENCIES_FILE_NAME, SENTENCES_FILE_NAME)
    data_paths = filter(Path.is_file, (find_path(directory, name) for name in file_names))
    code_paths = [*Path(__file__).parent.glob("*.*"), Path(words.__file__)]
    digest = compute_file_digest([*data_paths, *code_paths])
    is_unchanged = db.session.get(DictionaryImport, digest) is not None
    entry_rows = None
    if not is_unchanged and find_path(directory, DICTIONARY_FILE_NAME).is_file():
        entry_rows = parser_pool.get_executor().submit(build_entry_rows, directory)
    return LanguageImport(directory, digest, is_unchanged, entry_rows)


def finish_language_import(language_import: LanguageImport) -> dict[str, int]:
    """Replace the dictionary and the sentences. Returns counts per kind."""
    if not language_import.is_unchanged:
        for model in (DictionaryImport, DictionaryEntry, ExampleSentence):
            db.session.execute(delete(model))
        if language_import.entry_rows:
            store_entries(language_import.entry_rows.result())
        store_sentences(find_path(language_import.directory, SENTENCES_FILE_NAME))
        db.session.add(DictionaryImport(digest=language_import.digest))
    term_count = db.session.execute(select(func.count(DictionaryEntry.term))).scalar_one()
    sentence_count = db.session.execute(select(func.count(ExampleSentence.id))).scalar_one()
    return {"dictionary terms": term_count, "sentences": sentence_count}


def find_texts_by_term(terms: Collection[str], language: Language) -> dict[str, dict[str, str]]:
    statement = select(DictionaryEntry.term, DictionaryEntry.texts).where(
        DictionaryEntry.language == language,
        DictionaryEntry.term == any_(literal(list(terms), ARRAY(Text))),
    )
    return {row.term: row.texts for row in db.session.execute(statement)}


def list_sentences() -> Sequence[ExampleSentence]:
    return db.session.scalars(select(ExampleSentence).order_by(ExampleSentence.id)).all()
