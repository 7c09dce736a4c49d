import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from aplomb.auth.models import SignInCode
from tests.helpers import get_error, get_text_part, read_sign_in_code

EMAIL = "lea@example.com"


async def request_link(client, email=EMAIL, locale="en"):
    return await client.post("/auth/link", json={"email": email, "locale": locale})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(client, mailer):
    await request_link(client, locale="fr")
    return read_sign_in_code(mailer.messages[-1])


async def test_first_sign_in_creates_account_in_requested_locale(client, code):
    body = (await verify_code(client, code)).json()

    account = await client.get("/account", headers={"Authorization": f"Bearer {body['token']}"})
    assert account.json() == body["user"]
    assert (body["user"]["email"], body["user"]["locale"]) == (EMAIL, "fr")


async def test_link_carries_email_and_code_in_fragment(client, mailer):
    await request_link(client, "lea+gym@example.com")

    [message] = mailer.messages
    link = f"https://aplomb.example.com/open/sign-in#email=lea%2Bgym%40example.com&code={read_sign_in_code(message)}"
    assert link in get_text_part(message)


async def test_address_is_same_account_however_it_is_typed(client, mailer, create_trainee):
    trainee = await create_trainee(email=EMAIL)
    await request_link(client, " Lea@Example.COM ")

    response = await verify_code(client, read_sign_in_code(mailer.messages[0]), "LEA@example.com")

    assert response.json()["user"]["id"] == str(trainee.id)


async def test_code_may_be_typed_with_spaces(client, code):
    response = await verify_code(client, f" {code[:3]} {code[3:]} ")

    assert response.status_code == 200


async def test_response_does_not_reveal_whether_account_exists(client, free_trainee):
    known = await request_link(client, free_trainee.email)
    unknown = await request_link(client, "nobody@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")


async def test_code_is_stored_as_hash(code, session):
    code_hash = await session.scalar(select(SignInCode.code_hash))

    assert len(code_hash) == 64
    assert code not in code_hash


async def test_code_works_once_even_for_concurrent_requests(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_code_works_only_for_its_address(client, code):
    response = await verify_code(client, code, "other@example.com")

    assert get_error(response) == (400, "invalid_code")


async def test_new_code_replaces_previous_one(client, code):
    await request_link(client)

    assert get_error(await verify_code(client, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("minutes", "expected_code"), [(14, None), (15, "code_expired")])
async def test_code_expires_after_15_minutes(client, mailer, time_machine, minutes, expected_code):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    await request_link(client)

    time_machine.shift(timedelta(minutes=minutes))
    response = await verify_code(client, read_sign_in_code(mailer.messages[0]))

    assert response.json().get("code") == expected_code


async def test_five_incorrect_attempts_lock_code(client, code):
    await asyncio.gather(*(verify_code(client, "incorrect") for _ in range(5)))

    assert get_error(await verify_code(client, code)) == (429, "too_many_attempts")


async def test_sixth_link_in_15_minutes_is_refused_until_window_ends(client, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    for _ in range(5):
        await request_link(client)

    response = await request_link(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"
    time_machine.shift(timedelta(minutes=15))
    assert (await request_link(client)).status_code == 202


async def test_one_client_cannot_mail_over_100_addresses_an_hour(app):
    transport = httpx.ASGITransport(app, client=("203.0.113.7", 1234))
    client = httpx.AsyncClient(transport=transport, base_url="http://localhost")
    for index in range(100):
        await request_link(client, f"user{index}@example.com")

    assert get_error(await request_link(client)) == (429, "rate_limited")


async def test_smtp_failure_is_reported(client, mailer):
    mailer.is_failing = True

    assert get_error(await request_link(client)) == (502, "email_delivery_failed")


async def test_smtp_failure_leaves_previous_code_valid(client, mailer, code):
    mailer.is_failing = True
    await request_link(client)

    assert (await verify_code(client, code)).status_code == 200


async def test_smtp_failure_grants_no_new_attempts(client, mailer, code):
    await asyncio.gather(*(verify_code(client, "incorrect") for _ in range(5)))

    mailer.is_failing = True
    await request_link(client)

    assert get_error(await verify_code(client, "incorrect")) == (429, "too_many_attempts")


async def test_smtp_failures_do_not_use_up_rate_limit(client, mailer):
    mailer.is_failing = True
    for _ in range(6):
        await request_link(client)
    mailer.is_failing = False

    assert (await request_link(client)).status_code == 202
