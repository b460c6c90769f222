from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base


class Zone(Base):
    __tablename__ = "zones"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
