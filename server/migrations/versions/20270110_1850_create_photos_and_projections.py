"""Create photos and projections."""

import sqlalchemy as sa
from alembic import op

revision = "9bb80b12e0cc"
down_revision = "e30d66248424"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("breadth_ratio", sa.Double(), nullable=True),
        sa.CheckConstraint("kind IN ('dayOne', 'checkin')", name=op.f("ck_photos_kind_choice")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_photos")),
    )
    op.create_table(
        "projections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("months", sa.Integer(), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("age", sa.Integer(), nullable=False),
        sa.Column("height_cm", sa.Double(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("target_weight_kg", sa.Double(), nullable=False),
        sa.Column("focus", sa.Text(), nullable=False),
        sa.Column("sessions_per_week", sa.Integer(), nullable=False),
        sa.Column("waist_cm", sa.Double(), nullable=True),
        sa.CheckConstraint(
            "focus IN ('mass', 'definition', 'skills', 'mobility')", name=op.f("ck_projections_focus_choice")
        ),
        sa.CheckConstraint("sex IN ('m', 'f')", name=op.f("ck_projections_sex_choice")),
        sa.CheckConstraint("months IN (3, 6, 9, 12)", name=op.f("ck_projections_months_choice")),
        sa.ForeignKeyConstraint(
            ["user_id", "photo_id"],
            ["photos.user_id", "photos.id"],
            name=op.f("fk_projections_user_id_photo_id"),
            ondelete="SET NULL (photo_id)",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_projections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projections")),
    )
    op.create_index(
        op.f("ix_projections_user_id_created_at"), "projections", ["user_id", "created_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_projections_user_id_created_at"), table_name="projections")
    op.drop_table("projections")
    op.drop_table("photos")
