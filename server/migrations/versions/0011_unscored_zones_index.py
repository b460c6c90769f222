"""An index of the garages and retired zones, which the availability job leaves out."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_zones_unscored",
        "zones",
        ["id"],
        postgresql_where=sa.text("kind <> 'curb' OR retired_at IS NOT NULL"),
    )
