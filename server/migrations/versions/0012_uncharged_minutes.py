"""The part of a meter session that the meter does not charge for, and History's sort order."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "meter_sessions",
        sa.Column("uncharged_minutes", sa.Integer(), server_default="0", nullable=False),
    )
    op.create_index(
        "ix_meter_sessions_user_id_started_at", "meter_sessions", ["user_id", "started_at"]
    )
