"""Create listings, feeds and dive reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "bus_lines",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("operator", sa.Text(), nullable=True),
        sa.Column("min_fare_thb", sa.Integer(), nullable=False),
        sa.Column("max_fare_thb", sa.Integer(), nullable=False),
        sa.Column("payment_methods", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "note", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("passes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("directions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "source", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_bus_lines_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bus_lines")),
    )
    op.create_index(op.f("ix_bus_lines_region_id"), "bus_lines", ["region_id"], unique=False)
    op.create_table(
        "dive_reports",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("visibility_m", sa.Integer(), nullable=True),
        sa.Column("credit", sa.Text(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "visibility_m BETWEEN 0 AND 100", name=op.f("ck_dive_reports_visibility_range")
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_dive_reports_region_id")
        ),
        sa.PrimaryKeyConstraint("region_id", name=op.f("pk_dive_reports")),
    )
    op.create_table(
        "guides",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "arrival",
                "transport",
                "food",
                "culture",
                "safety",
                "living",
                name="guidetopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "scene",
            sa.Enum(
                "bar",
                "beach",
                "cafe",
                "hotel",
                "island",
                "jungle_trail",
                "night_market",
                "old_town",
                "pool",
                "seafood",
                "spa",
                "temple",
                "thai_food",
                "viewpoint",
                "waterfall",
                name="scene",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "body", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("sources", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_guides_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guides")),
    )
    op.create_index(op.f("ix_guides_region_id"), "guides", ["region_id"], unique=False)
    op.create_table(
        "videos",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "food",
                "beaches",
                "areas",
                "activities",
                "transport",
                name="videotopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "scene",
            sa.Enum(
                "bar",
                "beach",
                "cafe",
                "hotel",
                "island",
                "jungle_trail",
                "night_market",
                "old_town",
                "pool",
                "seafood",
                "spa",
                "temple",
                "thai_food",
                "viewpoint",
                "waterfall",
                name="scene",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("creator", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_videos_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(op.f("ix_videos_region_id"), "videos", ["region_id"], unique=False)
    op.create_table(
        "cams",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column(
            "scene",
            sa.Enum(
                "bar",
                "beach",
                "cafe",
                "hotel",
                "island",
                "jungle_trail",
                "night_market",
                "old_town",
                "pool",
                "seafood",
                "spa",
                "temple",
                "thai_food",
                "viewpoint",
                "waterfall",
                name="scene",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("page_url", sa.Text(), nullable=False),
        sa.Column("stream_url", sa.Text(), nullable=True),
        sa.Column(
            "source", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_cams_area_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_cams_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cams")),
    )
    op.create_index(op.f("ix_cams_region_id"), "cams", ["region_id"], unique=False)
    op.create_table(
        "feeds",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "forecast",
                "marine",
                "air_quality",
                "radar",
                name="feedkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("credit", sa.Text(), nullable=False),
        sa.Column(
            "value", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_fetch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_feeds_area_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_feeds_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feeds")),
        sa.UniqueConstraint(
            "region_id",
            "area_id",
            "kind",
            name=op.f("uq_feeds_region_id_area_id_kind"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "day_passes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "beach_club",
                "pool",
                "spa",
                "water_park",
                name="daypasscategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price_thb", sa.Integer(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("is_agent_price", sa.Boolean(), nullable=False),
        sa.Column("price_valid_until", sa.Date(), nullable=True),
        sa.Column("inclusions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "note", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("booking_url", sa.Text(), nullable=False),
        sa.Column(
            "source", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("area_id", sa.Text(), nullable=True),
        sa.Column(
            "venue_name", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.CheckConstraint("price_thb > 0", name=op.f("ck_day_passes_price_positive")),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_day_passes_area_id")),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_day_passes_place_id")),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_day_passes_region_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_day_passes")),
    )
    op.create_index(op.f("ix_day_passes_region_id"), "day_passes", ["region_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "market",
                "party",
                "festival",
                "religious_day",
                "sport",
                name="eventcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "scene",
            sa.Enum(
                "bar",
                "beach",
                "cafe",
                "hotel",
                "island",
                "jungle_trail",
                "night_market",
                "old_town",
                "pool",
                "seafood",
                "spa",
                "temple",
                "thai_food",
                "viewpoint",
                "waterfall",
                name="scene",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=True),
        sa.Column("last_date", sa.Date(), nullable=True),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("start_minute", sa.Integer(), nullable=True),
        sa.Column("end_minute", sa.Integer(), nullable=True),
        sa.Column("is_date_calculated", sa.Boolean(), nullable=False),
        sa.Column("has_alcohol_ban", sa.Boolean(), nullable=False),
        sa.Column("price_thb", sa.Integer(), nullable=True),
        sa.Column(
            "source", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("area_id", sa.Text(), nullable=True),
        sa.Column(
            "venue_name", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_events_area_id")),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_events_place_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_events_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_region_id"), "events", ["region_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_events_region_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_day_passes_region_id"), table_name="day_passes")
    op.drop_table("day_passes")
    op.drop_table("feeds")
    op.drop_index(op.f("ix_cams_region_id"), table_name="cams")
    op.drop_table("cams")
    op.drop_index(op.f("ix_videos_region_id"), table_name="videos")
    op.drop_table("videos")
    op.drop_index(op.f("ix_guides_region_id"), table_name="guides")
    op.drop_table("guides")
    op.drop_table("dive_reports")
    op.drop_index(op.f("ix_bus_lines_region_id"), table_name="bus_lines")
    op.drop_table("bus_lines")
