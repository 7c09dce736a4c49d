from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from aplomb.auth.jobs import delete_expired_rows
from aplomb.auth.models import AuthToken
from aplomb.emails.unsubscribe import create_unsubscribe_url
from tests.helpers import get_error


async def get_account(client, token):
    return await client.get("/account", headers={"Authorization": f"Bearer {token}"})


async def test_logout_revokes_only_that_token(create_trainee):
    phone = await create_trainee(email="lea@example.com")
    tablet = await create_trainee(email="lea@example.com")

    await phone.client.post("/auth/logout")

    assert get_error(await phone.client.get("/account")) == (401, "unauthorized")
    assert (await tablet.client.get("/account")).status_code == 200


async def test_token_expires_after_90_days_without_use(create_trainee, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    trainee = await create_trainee()

    time_machine.shift(timedelta(days=90))

    assert get_error(await trainee.client.get("/account")) == (401, "unauthorized")


async def test_token_renews_with_use(create_trainee, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    trainee = await create_trainee()
    time_machine.shift(timedelta(days=80))
    await trainee.client.get("/account")

    time_machine.shift(timedelta(days=80))

    assert (await trainee.client.get("/account")).status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [("another-secret-of-at-least-32-bytes", "HS256"), (None, "none")]
)
async def test_token_without_server_signature_is_refused(client, free_trainee, key, algorithm):
    claims = jwt.decode(free_trainee.token, options={"verify_signature": False})

    response = await get_account(client, jwt.encode(claims, key, algorithm))

    assert get_error(response) == (401, "unauthorized")


async def test_unsubscribe_token_is_not_bearer_token(client, settings, free_trainee):
    _, token = create_unsubscribe_url(settings, free_trainee.id).split("token=")

    assert get_error(await get_account(client, token)) == (401, "unauthorized")


async def test_cleanup_deletes_only_expired_tokens(create_trainee, context, session, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    await create_trainee()
    time_machine.shift(timedelta(days=92))
    await create_trainee()

    await delete_expired_rows(context)

    assert await session.scalar(select(func.count(AuthToken.id))) == 1
