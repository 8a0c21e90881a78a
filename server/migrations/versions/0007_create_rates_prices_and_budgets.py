"""Create rates, prices and budgets"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "budget_trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("total_thb", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("total_thb > 0", name=op.f("ck_budget_trips_total_positive")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_budget_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_budget_trips")),
    )
    op.create_index(op.f("ix_budget_trips_user_id"), "budget_trips", ["user_id"], unique=False)
    op.create_table(
        "price_guide_items",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "food",
                "drink",
                "transport",
                "boat",
                "beach",
                "wellness",
                "service",
                name="pricecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("low_thb", sa.Integer(), nullable=False),
        sa.Column("high_thb", sa.Integer(), nullable=False),
        sa.Column(
            "detail", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "source", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.CheckConstraint(
            "low_thb BETWEEN 1 AND high_thb", name=op.f("ck_price_guide_items_range_ordered")
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_price_guide_items_region_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_guide_items")),
    )
    op.create_index(
        op.f("ix_price_guide_items_region_id"), "price_guide_items", ["region_id"], unique=False
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("amount_thb", sa.Numeric(precision=11, scale=2), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "food",
                "transport",
                "stay",
                "activities",
                "shopping",
                "other",
                name="expensecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount > 0 AND rate > 0", name=op.f("ck_expenses_amount_and_rate_positive")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["budget_trips.id"], name=op.f("fk_expenses_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_expenses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
    )
    op.create_index(op.f("ix_expenses_trip_id"), "expenses", ["trip_id"], unique=False)
    op.create_index(op.f("ix_expenses_user_id"), "expenses", ["user_id"], unique=False)
    op.create_table(
        "rates",
        sa.Column("feed_id", sa.Integer(), nullable=False),
        sa.Column("quote", sa.Text(), nullable=False),
        sa.Column("rate", sa.Double(), nullable=False),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rate > 0", name=op.f("ck_rates_rate_positive")),
        sa.ForeignKeyConstraint(
            ["feed_id"], ["feeds.id"], name=op.f("fk_rates_feed_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("feed_id", "quote", name=op.f("pk_rates")),
    )
    op.add_column(
        "feeds", sa.Column("source_number", sa.Integer(), server_default="1", nullable=False)
    )
    op.drop_constraint(op.f("uq_feeds_region_id_area_id_kind"), "feeds", type_="unique")
    op.create_unique_constraint(
        op.f("uq_feeds_region_id_area_id_kind_source_number"),
        "feeds",
        ["region_id", "area_id", "kind", "source_number"],
        postgresql_nulls_not_distinct=True,
    )


def downgrade() -> None:
    op.execute("DELETE FROM feeds WHERE kind = 'rates'")
    op.drop_constraint(
        op.f("uq_feeds_region_id_area_id_kind_source_number"), "feeds", type_="unique"
    )
    op.create_unique_constraint(
        op.f("uq_feeds_region_id_area_id_kind"),
        "feeds",
        ["region_id", "area_id", "kind"],
        postgresql_nulls_not_distinct=True,
    )
    op.drop_column("feeds", "source_number")
    op.drop_table("rates")
    op.drop_index(op.f("ix_expenses_user_id"), table_name="expenses")
    op.drop_index(op.f("ix_expenses_trip_id"), table_name="expenses")
    op.drop_table("expenses")
    op.drop_index(op.f("ix_price_guide_items_region_id"), table_name="price_guide_items")
    op.drop_table("price_guide_items")
    op.drop_index(op.f("ix_budget_trips_user_id"), table_name="budget_trips")
    op.drop_table("budget_trips")
