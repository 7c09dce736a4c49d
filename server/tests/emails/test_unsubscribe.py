import pytest

from aplomb.emails.unsubscribe import create_unsubscribe_url
from tests.helpers import create_receipt, post_receipt
from tests.rows import sync_changes


@pytest.fixture
async def unsubscribe_url(trainee, run_jobs_at, mailer):
    await post_receipt(trainee, create_receipt())
    await run_jobs_at("2027-03-07T12:00:00Z")
    return mailer.messages[0]["List-Unsubscribe"].strip("<>")


async def are_notifications_enabled(trainee):
    return (await trainee.client.get("/account")).json()["notificationsEnabled"]


async def test_one_click_post_turns_synced_switch_off(client, trainee, unsubscribe_url):
    cursor = (await sync_changes(trainee))["cursor"]

    await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    [change] = (await sync_changes(trainee, cursor=cursor))["changes"]
    assert (change["row"]["notificationsEnabled"], change["row"]["timeZone"]) == (False, "Europe/Paris")


async def test_opening_link_only_shows_form(client, trainee, unsubscribe_url):
    response = await client.get(unsubscribe_url)

    assert '<form method="post">' in response.text
    assert await are_notifications_enabled(trainee)


async def test_unsubscribe_works_before_first_sync(client, settings, free_trainee):
    await client.post(create_unsubscribe_url(settings, free_trainee.id))

    assert not await are_notifications_enabled(free_trainee)


async def test_truncated_link_changes_nothing(client, trainee, unsubscribe_url):
    response = await client.post(unsubscribe_url[:-4])

    assert response.status_code == 404
    assert await are_notifications_enabled(trainee)


async def test_sign_in_email_is_still_sent_and_has_no_unsubscribe(client, trainee, unsubscribe_url, mailer):
    await client.post(unsubscribe_url)

    await client.post("/auth/link", json={"email": trainee.email, "locale": "en"})

    assert mailer.messages[-1]["Subject"] == "Sign in to Aplomb"
    assert "List-Unsubscribe" not in mailer.messages[-1]
