"""create plans"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0d0b70d425f6"
down_revision = "9bb80b12e0cc"


def upgrade() -> None:
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("weeks", sa.Integer(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("assessment", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reached_exercise_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("adaptations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("graded_week_count", sa.Integer(), nullable=False),
        sa.Column("graded_sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("status IN ('active', 'archived')", name=op.f("ck_plans_status_choice")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_user_id"), "plans", ["user_id"], unique=False)
    op.create_index(
        "uq_plans_active_user_id",
        "plans",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "plan_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("template", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_days_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_days")),
        sa.UniqueConstraint("user_id", "date", name=op.f("uq_plan_days_user_id_date")),
    )
    op.create_index(op.f("ix_plan_days_plan_id_date"), "plan_days", ["plan_id", "date"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_plan_days_plan_id_date"), table_name="plan_days")
    op.drop_table("plan_days")
    op.drop_index(
        "uq_plans_active_user_id", table_name="plans", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index(op.f("ix_plans_user_id"), table_name="plans")
    op.drop_table("plans")
