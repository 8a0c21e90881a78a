"""Create itineraries and tombstones"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "itineraries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "budget",
            sa.Enum("low", "mid", "high", name="budget", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("interests", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "pace",
            sa.Enum("relaxed", "normal", "packed", name="pace", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stay_area_id", sa.Text(), nullable=True),
        sa.Column(
            "diet",
            sa.Enum("vegetarian", "vegan", "halal", name="diet", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("has_children", sa.Boolean(), nullable=False),
        sa.Column("required_place_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "generating",
                "ready",
                "failed",
                name="itinerarystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_code",
            sa.Enum(
                "too_few_stops",
                "interrupted",
                name="generationfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "omission_causes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column("generation_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "end_date - start_date BETWEEN 0 AND 13", name=op.f("ck_itineraries_dates")
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_itineraries_region_id")
        ),
        sa.ForeignKeyConstraint(
            ["stay_area_id"], ["areas.id"], name=op.f("fk_itineraries_stay_area_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_itineraries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_itineraries")),
    )
    op.create_index(op.f("ix_itineraries_status"), "itineraries", ["status"], unique=False)
    op.create_index(op.f("ix_itineraries_user_id"), "itineraries", ["user_id"], unique=False)
    op.create_table(
        "itinerary_stops",
        sa.Column("itinerary_id", sa.Uuid(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("is_time_fixed", sa.Boolean(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum(
                "lunch",
                "dinner",
                "sunset",
                "evening",
                "day_trip",
                name="slot",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("leg", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["itinerary_id"],
            ["itineraries.id"],
            name=op.f("fk_itinerary_stops_itinerary_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_itinerary_stops_place_id")
        ),
        sa.PrimaryKeyConstraint(
            "itinerary_id", "day_index", "order", name=op.f("pk_itinerary_stops")
        ),
    )


def downgrade() -> None:
    op.drop_table("itinerary_stops")
    op.drop_index(op.f("ix_itineraries_user_id"), table_name="itineraries")
    op.drop_index(op.f("ix_itineraries_status"), table_name="itineraries")
    op.drop_table("itineraries")
    op.drop_table("tombstones")
