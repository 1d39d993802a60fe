"""Create devices and photos."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("token_hash", sa.String(64), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name="pk_devices"),
    )
    op.create_table(
        "photos",
        sa.Column("token_hash", sa.String(64), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.String(64), nullable=False),
        sa.Column("size", sa.BigInteger(), nullable=False),
        sa.Column("taken_at", sa.Date(), nullable=False),
        sa.Column("album", sa.JSON(), nullable=False),
        sa.Column("phase", sa.String(16), nullable=True),
        sa.PrimaryKeyConstraint("token_hash", "id", name="pk_photos"),
        sa.ForeignKeyConstraint(
            ["token_hash"], ["devices.token_hash"], name="fk_photos_token_hash"
        ),
        sa.UniqueConstraint("file_name", name="uq_photos_file_name"),
    )


def downgrade() -> None:
    op.drop_table("photos")
    op.drop_table("devices")
