"""Reports, availability and favorites."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

INSTANT = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_reports()
    op.create_table(
        "report_flags",
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("reports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("created_at", INSTANT, nullable=False),
    )
    op.create_table(
        "zone_availability",
        sa.Column("zone_id", sa.Text(), sa.ForeignKey("zones.id"), primary_key=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("computed_at", INSTANT, nullable=False),
        sa.Column("expires_at", INSTANT, nullable=False),
        sa.Column("garage_name", sa.Text()),
        sa.Column("vacant_count", sa.Integer()),
    )
    op.create_table(
        "favorites",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("zone_id", sa.Text(), sa.ForeignKey("zones.id"), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.UniqueConstraint("user_id", "zone_id"),
    )


def create_reports() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("profiles.id", ondelete="SET NULL")),
        sa.Column("zone_id", sa.Text(), sa.ForeignKey("zones.id")),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("pin_lat", sa.Double(), nullable=False),
        sa.Column("pin_lng", sa.Double(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False, server_default=""),
        sa.Column("observed_at", INSTANT, nullable=False, index=True),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False, server_default="false"),
        sa.Column("flag_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("needs_review", sa.Boolean(), nullable=False, server_default="false"),
        sa.Column("queued_at", INSTANT),
        sa.Column("moderation_action", sa.Text()),
        sa.Column("moderated_at", INSTANT),
        sa.Column("moderator_id", sa.Uuid(), sa.ForeignKey("profiles.id", ondelete="SET NULL")),
    )
    op.create_index(None, "reports", ["user_id", "created_at"])
    op.create_index(None, "reports", ["zone_id", "observed_at"])
    op.create_index(
        None, "reports", ["needs_review", "queued_at"], postgresql_where="queued_at IS NOT NULL"
    )
    op.create_index(None, "reports", ["moderator_id"], postgresql_where="moderator_id IS NOT NULL")
