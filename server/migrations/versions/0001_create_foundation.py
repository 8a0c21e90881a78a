"""Create accounts, places, catalog and favourites"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "th", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("home_country", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 50",
            name=op.f("ck_profiles_display_name_length"),
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_profiles_email_lower_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("email", name=op.f("uq_profiles_email")),
    )
    op.create_table(
        "regions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("live", "coming_soon", name="regionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_th", sa.Text(), nullable=False),
        sa.Column(
            "tagline", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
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
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "areas",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_th", sa.Text(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "tagline", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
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
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "boundary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_areas_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
    )
    op.create_index(op.f("ix_areas_region_id"), "areas", ["region_id"], unique=False)
    op.create_table(
        "catalog_snapshots",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "th", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("etag", sa.Text(), nullable=False),
        sa.Column("gzipped_body", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_catalog_snapshots_region_id")
        ),
        sa.PrimaryKeyConstraint("region_id", "language", name=op.f("pk_catalog_snapshots")),
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("place", name="targettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "target_type", "target_id", name=op.f("pk_favourites")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_sessions_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_profile_id"), "sessions", ["profile_id"], unique=False)
    op.create_table(
        "places",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column("is_curated", sa.Boolean(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_th", sa.Text(), nullable=True),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "cafe",
                "hotel",
                "beach_club",
                "bar",
                "nightlife",
                "spa",
                "shop",
                "market",
                "beach",
                "viewpoint",
                "temple",
                "attraction",
                "museum",
                "nature",
                "island",
                "activity",
                "health",
                "transport",
                "service",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cuisines", sa.ARRAY(sa.Text()), nullable=False),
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
            "description", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("tip", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("osm_id", sa.Text(), nullable=True),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("price_level", sa.Integer(), nullable=True),
        sa.Column("foreigner_fee_thb", sa.Integer(), nullable=True),
        sa.Column("thai_fee_thb", sa.Integer(), nullable=True),
        sa.Column("minimum_age", sa.Integer(), nullable=True),
        sa.Column("season_months", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column(
            "sources", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("visit_minutes", sa.Integer(), nullable=True),
        sa.Column("best_times", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "dress_code",
            sa.Enum("cover_up", "smart_casual", name="dresscode", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_boat_only", sa.Boolean(), nullable=False),
        sa.Column(
            "monsoon_exposure",
            sa.Enum("exposed", "sheltered", name="monsoonexposure", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_places_position")
        ),
        sa.CheckConstraint("price_level BETWEEN 1 AND 4", name=op.f("ck_places_price_level_range")),
        sa.CheckConstraint("priority BETWEEN 0 AND 5", name=op.f("ck_places_priority_range")),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_places_area_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_places_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_area_id"), "places", ["area_id"], unique=False)
    op.create_index(op.f("ix_places_region_id"), "places", ["region_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("licence", sa.Text(), nullable=False),
        sa.Column("licence_url", sa.Text(), nullable=True),
        sa.Column("source_page_url", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("digest", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_photos_place_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_photos_region_id")),
        sa.PrimaryKeyConstraint("place_id", "file_name", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_region_id"), "photos", ["region_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_region_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_places_region_id"), table_name="places")
    op.drop_index(op.f("ix_places_area_id"), table_name="places")
    op.drop_table("places")
    op.drop_index(op.f("ix_sessions_profile_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("favourites")
    op.drop_table("catalog_snapshots")
    op.drop_index(op.f("ix_areas_region_id"), table_name="areas")
    op.drop_table("areas")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("regions")
    op.drop_table("profiles")
