from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model
from longtail.localization import Language


class DictionaryEntry(Model):
    """The most common sense of a term."""

    __tablename__ = "dictionary_entries"

    # The words of `split_words`, joined by spaces. Bytewise collation makes the import faster.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    language: Mapped[Language] = mapped_column(primary_key=True)
    # The sense in each language that has it, and in romanised Thai under `romanised`.
    texts: Mapped[dict[str, str]]


class ExampleSentence(Model):
    __tablename__ = "example_sentences"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    english: Mapped[str]
    thai: Mapped[str]


class DictionaryImport(Model):
    """At most one row: the digest of the files and code behind the other two tables."""

    __tablename__ = "dictionary_imports"

    digest: Mapped[str] = mapped_column(primary_key=True)
