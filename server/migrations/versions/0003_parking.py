"""Zones, parking rules, feed snapshots and snow emergencies."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "zones",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("side", sa.Text()),
        sa.Column("opposite_zone_id", sa.Text()),
        sa.Column("rule_ids", ARRAY(sa.Text()), nullable=False),
        sa.Column("rate_per_hour", sa.Numeric(8, 2)),
        sa.Column("is_alt_side_exempt", sa.Boolean(), nullable=False),
        sa.Column("geometry", Geometry("POLYGON", srid=4326, spatial_index=False), nullable=False),
        sa.Column("tile", sa.Text(), nullable=False, index=True),
        sa.Column("feature_json", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.BigInteger(), nullable=False),
        sa.Column("source_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True)),
    )
    op.create_index("idx_zones_geometry", "zones", ["geometry"], postgresql_using="gist")
    op.create_table(
        "parking_rules",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("format_version", sa.Integer(), nullable=False),
        sa.Column("definition", JSONB(), nullable=False),
    )
    op.create_table(
        "feed_snapshots",
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("format_version", sa.Integer(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("gzip_json", sa.LargeBinary(), nullable=False),
    )
    op.create_table(
        "snow_emergencies",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
    )
