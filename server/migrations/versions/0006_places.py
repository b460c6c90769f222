"""Addresses, parcels and places."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_streets_table()
    op.create_table(
        "addresses",
        sa.Column("street_key", sa.Text(), primary_key=True),
        sa.Column("house_number", sa.Integer(), primary_key=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("parcel_id", sa.Text()),
        sa.Column("is_interpolated", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "parcels",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("street_key", sa.Text(), nullable=False),
        sa.Column("house_number", sa.Integer(), nullable=False),
        sa.Column("collection_area", sa.Text(), nullable=False),
    )
    op.create_index("ix_parcels_street_key_house_number", "parcels", ["street_key", "house_number"])
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "kind"),
        sa.CheckConstraint("kind IN ('home', 'work')", name="kind"),
    )


def create_streets_table() -> None:
    op.create_table(
        "streets",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("suffix", sa.Text(), nullable=False),
        sa.Column("name_variants", ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )
    op.create_index(
        "ix_streets_name_prefix", "streets", ["name"], postgresql_ops={"name": "text_pattern_ops"}
    )
    # The table is written once a day and read on every keystroke, so no pending list is kept.
    op.create_index(
        "ix_streets_name_trigram",
        "streets",
        ["name"],
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_streets_name_variants",
        "streets",
        ["name_variants"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
