"""Create maps, routing graphs and packs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "map_packs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("base", "area", name="packkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "name", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("bbox", sa.ARRAY(sa.Double(), as_tuple=True), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_map_packs_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_packs")),
    )
    op.create_index(op.f("ix_map_packs_region_id"), "map_packs", ["region_id"], unique=False)
    op.create_table(
        "routing_graphs",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_routing_graphs_region_id")
        ),
        sa.PrimaryKeyConstraint("region_id", name=op.f("pk_routing_graphs")),
    )
    op.create_table(
        "tile_sources",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("overview_digest", sa.Text(), nullable=False),
        sa.Column("basemap_digest", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_tile_sources_region_id")
        ),
        sa.PrimaryKeyConstraint("region_id", name=op.f("pk_tile_sources")),
    )
    op.create_table(
        "pack_archives",
        sa.Column("pack_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("input_digest", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("unpacked_size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("bbox", sa.ARRAY(sa.Double(), as_tuple=True), nullable=False),
        sa.Column("min_zoom", sa.Integer(), nullable=False),
        sa.Column("max_zoom", sa.Integer(), nullable=False),
        sa.CheckConstraint("version >= 1", name=op.f("ck_pack_archives_version_positive")),
        sa.ForeignKeyConstraint(
            ["pack_id"], ["map_packs.id"], name=op.f("fk_pack_archives_pack_id")
        ),
        sa.PrimaryKeyConstraint("pack_id", name=op.f("pk_pack_archives")),
    )
    op.add_column("regions", sa.Column("bbox", sa.ARRAY(sa.Double(), as_tuple=True), nullable=True))


def downgrade() -> None:
    op.drop_column("regions", "bbox")
    op.drop_table("pack_archives")
    op.drop_table("tile_sources")
    op.drop_table("routing_graphs")
    op.drop_index(op.f("ix_map_packs_region_id"), table_name="map_packs")
    op.drop_table("map_packs")
