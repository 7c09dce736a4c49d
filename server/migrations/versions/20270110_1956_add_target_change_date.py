"""add target change date"""

import sqlalchemy as sa
from alembic import op

revision = "5e41c7a9b2d8"
down_revision = "0d0b70d425f6"


def upgrade() -> None:
    op.add_column("profiles", sa.Column("target_changed_on", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("profiles", "target_changed_on")
