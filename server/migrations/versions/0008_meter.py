"""Meter sessions."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "meter_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Text(), nullable=True),
        sa.Column("zone_name", sa.Text(), nullable=True),
        sa.Column("rate_per_hour", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_lead_min", sa.Integer(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_meter_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_meter_sessions_vehicle_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_meter_sessions_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meter_sessions")),
    )
    op.create_index(op.f("ix_meter_sessions_user_id"), "meter_sessions", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_meter_sessions_vehicle_id"), "meter_sessions", ["vehicle_id"], unique=False
    )
    op.create_index(
        "uq_meter_sessions_running_slot_id",
        "meter_sessions",
        ["slot_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('active', 'reminded')"),
    )
