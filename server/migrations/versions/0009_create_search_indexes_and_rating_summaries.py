"""Create the search indexes, the indexes of periodic tasks and the rating summaries"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

TARGET_TYPE = sa.Enum("place", "trail", name="reviewtargettype", native_enum=False, length=32)
SEARCHED_TEXTS = [
    ("profiles", "profiles_display_name", "display_name"),
    ("questions", "questions_text", "title || ' ' || body"),
]
PARTIAL_INDEXES = [
    ("member_photos", "created_at", "review_id IS NULL AND message_id IS NULL"),
    ("reports", "created_at", "NOT is_dismissed"),
]

CREATE_FUNCTION = """
    CREATE FUNCTION list_short_substrings(value text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 500 AS $$
        SELECT characters || ARRAY(
            SELECT first || second
            FROM unnest(characters, characters[2:]) AS pair (first, second)
            WHERE second IS NOT NULL
        )
        FROM string_to_array(lower(value), NULL) AS characters
    $$
"""
FILL_SUMMARIES = """
    INSERT INTO rating_summaries
        (target_type, target_id, region_id, revision_number, counts_by_rating)
    SELECT CASE WHEN place_id IS NULL THEN 'trail' ELSE 'place' END, coalesce(place_id, trail_id),
        coalesce(places.region_id, trails.region_id), 1,
        ARRAY[
            count(*) FILTER (WHERE rating = 1), count(*) FILTER (WHERE rating = 2),
            count(*) FILTER (WHERE rating = 3), count(*) FILTER (WHERE rating = 4),
            count(*) FILTER (WHERE rating = 5)
        ]
    FROM reviews
    JOIN profiles ON profiles.id = reviews.user_id
    LEFT JOIN places ON places.id = place_id
    LEFT JOIN trails ON trails.id = trail_id
    WHERE reviews.status <> 'hidden' AND profiles.deletion_requested_at IS NULL
    GROUP BY 1, 2, 3
"""
FILL_REVISIONS = """
    INSERT INTO rating_revisions (region_id, series_id, number)
    SELECT region_id, gen_random_uuid(), 1 FROM rating_summaries GROUP BY region_id
"""


def create_indexes() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(CREATE_FUNCTION)
    for table, name, expression in SEARCHED_TEXTS:
        for suffix, element in [
            ("trigrams", f"({expression}) gin_trgm_ops"),
            ("short_substrings", f"list_short_substrings({expression})"),
        ]:
            op.create_index(
                f"ix_{name}_{suffix}", table, [sa.text(element)], postgresql_using="gin"
            )
    op.create_index(
        "ix_profiles_lower_display_name", "profiles", [sa.text("lower(display_name)"), "id"]
    )
    op.create_index("ix_questions_tags", "questions", ["tags"], postgresql_using="gin")
    op.create_index("ix_reports_target_id", "reports", ["target_id"])
    for table, column, condition in PARTIAL_INDEXES:
        op.create_index(
            f"ix_{table}_{column}", table, [column], postgresql_where=sa.text(condition)
        )
    op.create_index(
        "ix_places_plannable",
        "places",
        ["region_id"],
        postgresql_where=sa.text(
            "is_curated OR (category = 'restaurant' AND opening_hours IS NOT NULL)"
        ),
    )


def create_rating_tables() -> None:
    op.create_table(
        "rating_revisions",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_rating_revisions_region_id")
        ),
        sa.PrimaryKeyConstraint("region_id", name=op.f("pk_rating_revisions")),
    )
    op.create_table(
        "rating_summaries",
        sa.Column("target_type", TARGET_TYPE, nullable=False),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("revision_number", sa.BigInteger(), nullable=False),
        sa.Column("counts_by_rating", sa.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_rating_summaries_region_id")
        ),
        sa.PrimaryKeyConstraint("target_type", "target_id", name=op.f("pk_rating_summaries")),
    )
    op.create_index(
        "ix_rating_summaries_region_id_revision_number",
        "rating_summaries",
        ["region_id", "revision_number"],
    )
    op.execute(FILL_SUMMARIES)
    op.execute(FILL_REVISIONS)


def upgrade() -> None:
    create_indexes()
    create_rating_tables()


def downgrade() -> None:
    op.drop_table("rating_summaries")
    op.drop_table("rating_revisions")
    op.drop_index("ix_places_plannable")
    for table, column, _ in PARTIAL_INDEXES:
        op.drop_index(f"ix_{table}_{column}")
    op.drop_index("ix_reports_target_id")
    op.drop_index("ix_questions_tags")
    op.drop_index("ix_profiles_lower_display_name")
    for _, name, _ in SEARCHED_TEXTS:
        op.drop_index(f"ix_{name}_trigrams")
        op.drop_index(f"ix_{name}_short_substrings")
    op.execute("DROP FUNCTION list_short_substrings")
