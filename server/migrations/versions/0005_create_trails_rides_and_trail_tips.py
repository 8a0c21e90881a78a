"""Create trails, rides and trail tips"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "trails",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column("pack_id", sa.Text(), nullable=False),
        sa.Column(
            "activity",
            sa.Enum(
                "hike",
                "run",
                "mtb",
                "enduro",
                "offroad",
                name="trailactivity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "difficulty",
            sa.Enum(
                "easy",
                "moderate",
                "hard",
                "expert",
                name="difficulty",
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
            "description",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "access", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "hazards", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_planned_from_map", sa.Boolean(), nullable=False),
        sa.Column("geometry", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_trails_area_id")),
        sa.ForeignKeyConstraint(["pack_id"], ["map_packs.id"], name=op.f("fk_trails_pack_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_trails_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trails")),
    )
    op.create_index(op.f("ix_trails_region_id"), "trails", ["region_id"], unique=False)
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trail_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "activity",
            sa.Enum(
                "hike",
                "run",
                "mtb",
                "enduro",
                "offroad",
                name="trailactivity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("elevation_gain_m", sa.Integer(), nullable=False),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("distance_m >= 100", name=op.f("ck_rides_min_distance")),
        sa.ForeignKeyConstraint(["trail_id"], ["trails.id"], name=op.f("fk_rides_trail_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_rides_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(op.f("ix_rides_user_id"), "rides", ["user_id"], unique=False)
    op.create_table(
        "trail_tips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trail_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(body) BETWEEN 1 AND 500", name=op.f("ck_trail_tips_body_length")
        ),
        sa.ForeignKeyConstraint(["trail_id"], ["trails.id"], name=op.f("fk_trail_tips_trail_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_trail_tips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trail_tips")),
    )
    op.create_index(
        op.f("ix_trail_tips_trail_id_created_at_id"),
        "trail_tips",
        ["trail_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_trail_tips_user_id"), "trail_tips", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_trail_tips_user_id"), table_name="trail_tips")
    op.drop_index(op.f("ix_trail_tips_trail_id_created_at_id"), table_name="trail_tips")
    op.drop_table("trail_tips")
    op.drop_index(op.f("ix_rides_user_id"), table_name="rides")
    op.drop_table("rides")
    op.drop_index(op.f("ix_trails_region_id"), table_name="trails")
    op.drop_table("trails")
