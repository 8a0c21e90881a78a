"""Create the phrasebook snapshot, the dictionary and the example sentences"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

LANGUAGE = sa.Enum(
    "en", "th", "zh", "ru", "de", name="phraselanguage", native_enum=False, length=32
)


def upgrade() -> None:
    op.create_table(
        "phrasebook_snapshots",
        sa.Column("etag", sa.Text(), nullable=False),
        sa.Column("gzipped_body", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("etag", name=op.f("pk_phrasebook_snapshots")),
    )
    op.create_table(
        "dictionary_entries",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "language",
            LANGUAGE,
            nullable=False,
        ),
        sa.Column("texts", postgresql.JSONB(none_as_null=True), nullable=False),
        sa.PrimaryKeyConstraint("term", "language", name=op.f("pk_dictionary_entries")),
    )
    op.create_table(
        "example_sentences",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("english", sa.Text(), nullable=False),
        sa.Column("thai", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_example_sentences")),
    )
    op.create_table(
        "dictionary_imports",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_dictionary_imports")),
    )


def downgrade() -> None:
    op.drop_table("dictionary_imports")
    op.drop_table("example_sentences")
    op.drop_table("dictionary_entries")
    op.drop_table("phrasebook_snapshots")
