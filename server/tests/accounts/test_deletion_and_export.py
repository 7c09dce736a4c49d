"""These tests walk the migrated schema, so a new table fails them until `populate_account` fills it."""

import json

import pytest
from sqlalchemy import text

from aplomb.auth.apple import hash_nonce
from aplomb.auth.errors import AppleSignInUnavailableError
from tests.examples import download_export, populate_account
from tests.helpers import get_error
from tests.rows import create_change, sync_changes

CREDENTIAL_TABLES = {"apple_identities", "auth_tokens", "rate_limit_windows", "sign_in_codes"}
TABLES_WITHOUT_USER_DATA = {"alembic_version", "deleted_accounts"}


@pytest.fixture
async def trainee(paid_trainee, client, context):
    """A trainee with a row in every table."""
    apple = context.services.apple_client
    identity_token = apple.issue_identity_token(
        sub="apple-id", email=paid_trainee.email, nonce=hash_nonce("nonce")
    )
    credentials = {"identityToken": identity_token, "authorizationCode": apple.issue_authorization_code()}
    await client.post("/auth/apple", json=credentials | {"nonce": "nonce", "locale": "en"})
    await client.post("/auth/link", json={"email": paid_trainee.email, "locale": "en"})
    await populate_account(paid_trainee)
    return paid_trainee


async def count_rows_by_table(session):
    table_names = await session.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
    return {
        name: await session.scalar(text(f"SELECT count(*) FROM {name}"))
        for name in table_names
        if name not in TABLES_WITHOUT_USER_DATA
    }


@pytest.mark.usefixtures("trainee")
async def test_fixture_has_row_in_every_table(session):
    row_counts = await count_rows_by_table(session)

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


async def test_deletion_empties_every_table(trainee, session):
    await trainee.client.delete("/account")

    row_counts = await count_rows_by_table(session)
    assert [name for name, row_count in row_counts.items() if row_count > 0] == []


async def test_deletion_removes_photo_files(trainee, settings):
    photo_directory = settings.photo_directory / str(trainee.id)
    assert photo_directory.exists()

    await trainee.client.delete("/account")

    assert not photo_directory.exists()


async def test_deletion_ends_tokens_of_other_devices(trainee, create_trainee):
    tablet = await create_trainee(email=trainee.email)

    await trainee.client.delete("/account")

    assert get_error(await tablet.client.get("/account")) == (401, "account_deleted")


async def test_account_missing_from_restored_database_is_not_reported_as_deleted(paid_trainee, session):
    await session.execute(text("DELETE FROM users"))
    await session.commit()

    assert get_error(await paid_trainee.client.get("/account")) == (401, "unauthorized")


async def test_deletion_succeeds_while_apple_is_unreachable(trainee, context, monkeypatch):
    async def fail(_refresh_token):
        raise AppleSignInUnavailableError

    monkeypatch.setattr(context.services.apple_client, "revoke_token", fail)

    assert (await trainee.client.delete("/account")).status_code == 204


async def test_export_has_every_row_of_every_table_except_credentials(trainee, session):
    files = await download_export(trainee)

    row_counts = await count_rows_by_table(session)
    assert {name: len(json.loads(content)) for name, content in files.items() if name.endswith(".json")} == {
        f"{name}.json": row_count for name, row_count in row_counts.items() if name not in CREDENTIAL_TABLES
    }


async def test_export_has_photo_under_its_storage_key(trainee):
    files = await download_export(trainee)

    [photo] = json.loads(files["photos.json"])
    download = await trainee.client.get(f"/photos/{photo['id']}")
    assert files[f"photos/{photo['storage_key']}.jpg"] == download.content


async def test_export_spans_several_batches(paid_trainee):
    for _ in range(3):
        await sync_changes(paid_trainee, [create_change("setLogs") for _ in range(400)])

    files = await download_export(paid_trainee)

    assert len(json.loads(files["set_logs.json"])) == 1200
