"""An index in the order of the meter session list, so that a page ends the scan."""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_index("ix_meter_sessions_user_id_id", "meter_sessions", ["user_id", "id"])
