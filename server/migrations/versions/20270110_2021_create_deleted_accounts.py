"""create deleted accounts"""

import sqlalchemy as sa
from alembic import op

revision = "9c2f4b7e1a63"
down_revision = "5e41c7a9b2d8"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_deleted_accounts")),
    )


def downgrade() -> None:
    op.drop_table("deleted_accounts")
