"""Address search runs in the API's memory, so PostgreSQL needs no index of street names."""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    for name in ("ix_streets_name_prefix", "ix_streets_name_trigram", "ix_streets_name_variants"):
        op.drop_index(name)
    op.drop_column("streets", "name_variants")
