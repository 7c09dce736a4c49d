"""Create accounts, auth, entitlements and synced tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "e30d66248424"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_windows",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject", "name", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("sign_in_locale", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("sign_in_locale IN ('en', 'fr')", name=op.f("ck_users_sign_in_locale_choice")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "activity_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("steps", sa.Integer(), nullable=False),
        sa.Column("active_kcal", sa.Integer(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("source IN ('health')", name=op.f("ck_activity_days_source_choice")),
        sa.CheckConstraint(
            "active_kcal BETWEEN 0 AND 100000", name=op.f("ck_activity_days_active_kcal_range")
        ),
        sa.CheckConstraint("steps BETWEEN 0 AND 1000000", name=op.f("ck_activity_days_steps_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_activity_days")),
    )
    op.create_index(
        op.f("ix_activity_days_user_id_version"), "activity_days", ["user_id", "version"], unique=False
    )
    op.create_table(
        "apple_identities",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("subject", name=op.f("pk_apple_identities")),
    )
    op.create_index(op.f("ix_apple_identities_user_id"), "apple_identities", ["user_id"], unique=False)
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "check_ins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("waist_cm", sa.Double(), nullable=True),
        sa.Column("energy", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("energy BETWEEN 1 AND 5", name=op.f("ck_check_ins_energy_range")),
        sa.CheckConstraint("waist_cm BETWEEN 40 AND 250", name=op.f("ck_check_ins_waist_cm_range")),
        sa.CheckConstraint("weight_kg BETWEEN 30 AND 250", name=op.f("ck_check_ins_weight_kg_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_check_ins")),
    )
    op.create_index(op.f("ix_check_ins_user_id_date"), "check_ins", ["user_id", "date"], unique=False)
    op.create_index(op.f("ix_check_ins_user_id_version"), "check_ins", ["user_id", "version"], unique=False)
    op.create_table(
        "custom_foods",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kcal_per_100g", sa.Double(), nullable=False),
        sa.Column("protein_per_100g", sa.Double(), nullable=False),
        sa.Column("carbs_per_100g", sa.Double(), nullable=False),
        sa.Column("fat_per_100g", sa.Double(), nullable=False),
        sa.Column("portion_name", sa.Text(), nullable=True),
        sa.Column("portion_g", sa.Double(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "carbs_per_100g BETWEEN 0 AND 100", name=op.f("ck_custom_foods_carbs_per_100g_range")
        ),
        sa.CheckConstraint("fat_per_100g BETWEEN 0 AND 100", name=op.f("ck_custom_foods_fat_per_100g_range")),
        sa.CheckConstraint(
            "kcal_per_100g BETWEEN 0 AND 1000", name=op.f("ck_custom_foods_kcal_per_100g_range")
        ),
        sa.CheckConstraint("portion_g BETWEEN 1 AND 2000", name=op.f("ck_custom_foods_portion_g_range")),
        sa.CheckConstraint(
            "protein_per_100g BETWEEN 0 AND 100", name=op.f("ck_custom_foods_protein_per_100g_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_custom_foods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_custom_foods")),
    )
    op.create_index(
        op.f("ix_custom_foods_user_id_version"), "custom_foods", ["user_id", "version"], unique=False
    )
    op.create_table(
        "food_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("meal_type", sa.Text(), nullable=False),
        sa.Column("food_id", sa.Text(), nullable=True),
        sa.Column("recipe_id", sa.Text(), nullable=True),
        sa.Column("custom_food_id", sa.Uuid(), nullable=True),
        sa.Column("meal_plan_item_id", sa.Uuid(), nullable=True),
        sa.Column("servings", sa.Double(), nullable=True),
        sa.Column("grams", sa.Double(), nullable=False),
        sa.Column("kcal", sa.Double(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carbs_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "meal_type IN ('breakfast', 'lunch', 'dinner', 'snack')",
            name=op.f("ck_food_entries_meal_type_choice"),
        ),
        sa.CheckConstraint("carbs_g BETWEEN 0 AND 2000", name=op.f("ck_food_entries_carbs_g_range")),
        sa.CheckConstraint("fat_g BETWEEN 0 AND 2000", name=op.f("ck_food_entries_fat_g_range")),
        sa.CheckConstraint("grams BETWEEN 1 AND 2000", name=op.f("ck_food_entries_grams_range")),
        sa.CheckConstraint("kcal BETWEEN 0 AND 20000", name=op.f("ck_food_entries_kcal_range")),
        sa.CheckConstraint("protein_g BETWEEN 0 AND 2000", name=op.f("ck_food_entries_protein_g_range")),
        sa.CheckConstraint("servings BETWEEN 0 AND 20", name=op.f("ck_food_entries_servings_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_food_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_food_entries")),
    )
    op.create_index(
        op.f("ix_food_entries_user_id_version"), "food_entries", ["user_id", "version"], unique=False
    )
    op.create_table(
        "meal_plan_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("meal_type", sa.Text(), nullable=False),
        sa.Column("recipe_id", sa.Text(), nullable=False),
        sa.Column("servings", sa.Double(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "meal_type IN ('breakfast', 'lunch', 'dinner', 'snack')",
            name=op.f("ck_meal_plan_items_meal_type_choice"),
        ),
        sa.CheckConstraint("servings BETWEEN 0 AND 20", name=op.f("ck_meal_plan_items_servings_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meal_plan_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_meal_plan_items")),
    )
    op.create_index(
        op.f("ix_meal_plan_items_user_id_version"), "meal_plan_items", ["user_id", "version"], unique=False
    )
    op.create_table(
        "nutrition_targets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Integer(), nullable=False),
        sa.Column("carbs_g", sa.Integer(), nullable=False),
        sa.Column("fat_g", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("carbs_g BETWEEN 0 AND 2000", name=op.f("ck_nutrition_targets_carbs_g_range")),
        sa.CheckConstraint("fat_g BETWEEN 0 AND 2000", name=op.f("ck_nutrition_targets_fat_g_range")),
        sa.CheckConstraint("kcal BETWEEN 0 AND 20000", name=op.f("ck_nutrition_targets_kcal_range")),
        sa.CheckConstraint("protein_g BETWEEN 0 AND 2000", name=op.f("ck_nutrition_targets_protein_g_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_nutrition_targets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_nutrition_targets")),
    )
    op.create_index(
        op.f("ix_nutrition_targets_user_id_version"),
        "nutrition_targets",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("units", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("notif_permission", sa.Text(), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=False),
        sa.Column("dietary_restrictions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("locale IN ('en', 'fr')", name=op.f("ck_preferences_locale_choice")),
        sa.CheckConstraint(
            "notif_permission IN ('granted', 'denied', 'undetermined')",
            name=op.f("ck_preferences_notif_permission_choice"),
        ),
        sa.CheckConstraint("units IN ('kg', 'lb')", name=op.f("ck_preferences_units_choice")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_preferences")),
    )
    op.create_index(
        op.f("ix_preferences_user_id_version"), "preferences", ["user_id", "version"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("height_cm", sa.Double(), nullable=False),
        sa.Column("start_weight_kg", sa.Double(), nullable=False),
        sa.Column("target_weight_kg", sa.Double(), nullable=False),
        sa.Column("activity_level", sa.Integer(), nullable=False),
        sa.Column("max_push_ups", sa.Integer(), nullable=True),
        sa.Column("max_pull_ups", sa.Integer(), nullable=True),
        sa.Column("max_squats", sa.Integer(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("sex IN ('m', 'f')", name=op.f("ck_profiles_sex_choice")),
        sa.CheckConstraint("activity_level BETWEEN 1 AND 5", name=op.f("ck_profiles_activity_level_range")),
        sa.CheckConstraint("height_cm BETWEEN 120 AND 230", name=op.f("ck_profiles_height_cm_range")),
        sa.CheckConstraint(
            "start_weight_kg BETWEEN 30 AND 250", name=op.f("ck_profiles_start_weight_kg_range")
        ),
        sa.CheckConstraint(
            "target_weight_kg BETWEEN 30 AND 250", name=op.f("ck_profiles_target_weight_kg_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_profiles")),
    )
    op.create_index(op.f("ix_profiles_user_id_version"), "profiles", ["user_id", "version"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("renews", sa.Boolean(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("started_as_trial", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "queued_emails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('plan_ready', 'check_in_due', 'trial_ending', 'pass_ended')",
            name=op.f("ck_queued_emails_kind_choice"),
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'sending', 'sent', 'cancelled')",
            name=op.f("ck_queued_emails_status_choice"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_queued_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "key", name=op.f("pk_queued_emails")),
    )
    op.create_index(
        op.f("ix_queued_emails_next_attempt_at"),
        "queued_emails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "session_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_day_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_extra", sa.Boolean(), nullable=False),
        sa.Column("prescription", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("xp_earned", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("xp_earned BETWEEN 0 AND 100000", name=op.f("ck_session_logs_xp_earned_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_session_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_session_logs")),
    )
    op.create_index(op.f("ix_session_logs_user_id_date"), "session_logs", ["user_id", "date"], unique=False)
    op.create_index(
        op.f("ix_session_logs_user_id_version"), "session_logs", ["user_id", "version"], unique=False
    )
    op.create_table(
        "set_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_log_id", sa.Uuid(), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
        sa.Column("set_index", sa.Integer(), nullable=False),
        sa.Column("exercise_id", sa.Text(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=True),
        sa.Column("seconds", sa.Integer(), nullable=True),
        sa.Column("swapped_from", sa.Text(), nullable=True),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("item_index BETWEEN 0 AND 100", name=op.f("ck_set_logs_item_index_range")),
        sa.CheckConstraint("reps BETWEEN 0 AND 200", name=op.f("ck_set_logs_reps_range")),
        sa.CheckConstraint("seconds BETWEEN 0 AND 600", name=op.f("ck_set_logs_seconds_range")),
        sa.CheckConstraint("set_index BETWEEN 0 AND 100", name=op.f("ck_set_logs_set_index_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_set_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_set_logs")),
    )
    op.create_index(
        op.f("ix_set_logs_user_id_session_log_id"), "set_logs", ["user_id", "session_log_id"], unique=False
    )
    op.create_index(op.f("ix_set_logs_user_id_version"), "set_logs", ["user_id", "version"], unique=False)
    op.create_table(
        "shopping_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("food_id", sa.Text(), nullable=False),
        sa.Column("grams", sa.Double(), nullable=False),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("grams BETWEEN 0 AND 100000", name=op.f("ck_shopping_items_grams_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopping_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_shopping_items")),
    )
    op.create_index(
        op.f("ix_shopping_items_user_id_version"), "shopping_items", ["user_id", "version"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_shopping_items_user_id_version"), table_name="shopping_items")
    op.drop_table("shopping_items")
    op.drop_index(op.f("ix_set_logs_user_id_version"), table_name="set_logs")
    op.drop_index(op.f("ix_set_logs_user_id_session_log_id"), table_name="set_logs")
    op.drop_table("set_logs")
    op.drop_index(op.f("ix_session_logs_user_id_version"), table_name="session_logs")
    op.drop_index(op.f("ix_session_logs_user_id_date"), table_name="session_logs")
    op.drop_table("session_logs")
    op.drop_index(
        op.f("ix_queued_emails_next_attempt_at"),
        table_name="queued_emails",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("queued_emails")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_profiles_user_id_version"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_preferences_user_id_version"), table_name="preferences")
    op.drop_table("preferences")
    op.drop_index(op.f("ix_nutrition_targets_user_id_version"), table_name="nutrition_targets")
    op.drop_table("nutrition_targets")
    op.drop_index(op.f("ix_meal_plan_items_user_id_version"), table_name="meal_plan_items")
    op.drop_table("meal_plan_items")
    op.drop_index(op.f("ix_food_entries_user_id_version"), table_name="food_entries")
    op.drop_table("food_entries")
    op.drop_index(op.f("ix_custom_foods_user_id_version"), table_name="custom_foods")
    op.drop_table("custom_foods")
    op.drop_index(op.f("ix_check_ins_user_id_version"), table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_user_id_date"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_index(op.f("ix_apple_identities_user_id"), table_name="apple_identities")
    op.drop_table("apple_identities")
    op.drop_index(op.f("ix_activity_days_user_id_version"), table_name="activity_days")
    op.drop_table("activity_days")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_windows")
