"""Database tables."""

from datetime import date
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, MetaData, String
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    # Migrations can alter only constraints that have names.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )


class Device(Base):
    """An install of the app. Writers lock this row before they change its photos."""

    __tablename__ = "devices"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)


class Photo(Base):
    __tablename__ = "photos"

    token_hash: Mapped[str] = mapped_column(ForeignKey(Device.token_hash), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    file_name: Mapped[str] = mapped_column(String(64), unique=True)
    size: Mapped[int] = mapped_column(BigInteger)
    taken_at: Mapped[date]
    # A JSON string, because an album is any Unicode text and PostgreSQL's text rejects U+0000.
    album: Mapped[str] = mapped_column(JSON)
    phase: Mapped[str | None] = mapped_column(String(16))
