import asyncio

import pytest

from aplomb.emails.delivery import deliver_queued_emails
from aplomb.emails.scheduling import queue_due_emails
from tests.helpers import create_pass_receipt, create_receipt, get_text_part, post_receipt
from tests.plans.requests import post_plan
from tests.rows import create_change, sync_changes

CHECK_IN_SUBJECT = "Time for your weekly check-in"
TRIAL_SUBJECT = "Your free trial ends on March 8"


async def check_in_on_march_1(trainee):
    await post_receipt(trainee, create_pass_receipt())
    await sync_changes(trainee, [create_change("checkIns", date="2027-03-01")])


async def test_trial_ending_is_sent_once_two_days_ahead(trainee, run_jobs_at, mailer):
    await post_receipt(trainee, create_receipt())
    assert await run_jobs_at("2027-03-06T11:00:00Z") == []

    subjects = await run_jobs_at("2027-03-06T12:00:00Z", "2027-03-07T12:00:00Z")

    assert subjects == [TRIAL_SUBJECT]
    assert "https://aplomb.example.com/open/paywall" in get_text_part(mailer.messages[0])


async def test_cancelled_trial_is_not_told_that_it_renews(trainee, run_jobs_at, mailer):
    await post_receipt(trainee, create_receipt(renews=False))

    await run_jobs_at("2027-03-07T12:00:00Z")

    assert "won’t renew" in get_text_part(mailer.messages[0])


async def test_pass_ended_is_sent_once(trainee, run_jobs_at, mailer):
    await post_receipt(trainee, create_pass_receipt())

    subjects = await run_jobs_at("2027-06-01T11:00:00Z", "2027-06-01T13:00:00Z", "2027-06-02T13:00:00Z")

    assert subjects == ["Your Aplomb pass has ended"]
    assert "https://aplomb.example.com/open/paywall" in get_text_part(mailer.messages[0])


async def test_pass_ended_is_not_sent_while_another_pass_runs(trainee, run_jobs_at):
    await post_receipt(trainee, create_pass_receipt())
    await post_receipt(trainee, create_pass_receipt(expiresAt="2027-09-01T12:00:00.000Z"))

    assert await run_jobs_at("2027-06-01T13:00:00Z") == []


async def test_check_in_is_due_seven_days_after_last_one(trainee, run_jobs_at, mailer):
    await check_in_on_march_1(trainee)
    assert await run_jobs_at("2027-03-07T12:00:00Z") == []

    assert await run_jobs_at("2027-03-08T12:00:00Z", "2027-03-09T12:00:00Z") == [CHECK_IN_SUBJECT]
    assert "https://aplomb.example.com/open/check-in" in get_text_part(mailer.messages[0])


async def test_first_check_in_is_due_seven_days_after_first_plan(trainee, run_jobs_at):
    await post_receipt(trainee, create_pass_receipt())
    await post_plan(trainee, localDate="2027-03-01")
    assert CHECK_IN_SUBJECT not in await run_jobs_at("2027-03-07T12:00:00Z")

    assert await run_jobs_at("2027-03-08T12:00:00Z") == [CHECK_IN_SUBJECT]


async def test_check_in_emails_stop_after_three_unanswered_weeks(trainee, run_jobs_at):
    await check_in_on_march_1(trainee)

    subjects = await run_jobs_at(
        *(f"2027-{day}T12:00:00Z" for day in ("03-08", "03-15", "03-22", "03-29", "04-05"))
    )

    assert subjects == [CHECK_IN_SUBJECT] * 3


async def test_weeks_before_first_purchase_do_not_count_as_unanswered(trainee, run_jobs_at):
    await post_plan(trainee, localDate="2027-03-01")
    await post_receipt(trainee, create_pass_receipt(purchasedAt="2027-04-05T10:00:00.000Z"))

    subjects = await run_jobs_at(*(f"2027-{day}T12:00:00Z" for day in ("04-05", "04-12", "04-19", "04-26")))

    assert subjects == [CHECK_IN_SUBJECT] * 3


async def test_check_in_emails_resume_after_new_check_in(trainee, run_jobs_at):
    await check_in_on_march_1(trainee)
    await sync_changes(trainee, [create_change("checkIns", date="2027-04-20")])

    assert await run_jobs_at("2027-04-27T12:00:00Z") == [CHECK_IN_SUBJECT]


async def test_email_waits_for_daytime_in_user_time_zone(trainee, run_jobs_at):
    await check_in_on_march_1(trainee)
    await sync_changes(trainee, [create_change("preferences", timeZone="America/Los_Angeles")])

    assert await run_jobs_at("2027-03-08T16:59:00Z") == []
    assert await run_jobs_at("2027-03-08T17:00:00Z") == [CHECK_IN_SUBJECT]


async def test_email_uses_current_language(trainee, run_jobs_at):
    await post_receipt(trainee, create_receipt())
    await sync_changes(trainee, [create_change("preferences", locale="fr")])

    assert await run_jobs_at("2027-03-07T12:00:00Z") == ["Ton essai gratuit se termine le 8\u00a0mars"]


async def test_master_switch_stops_every_notification_email(trainee, run_jobs_at):
    await post_receipt(trainee, create_receipt(expiresAt="2027-03-02T12:00:00.000Z"))
    await post_plan(trainee)

    await sync_changes(trainee, [create_change("preferences", notificationsEnabled=False)])

    assert await run_jobs_at("2027-03-01T13:00:00Z") == []


async def test_plan_ready_goes_out_at_any_hour(trainee, run_jobs_at, mailer):
    await post_plan(trainee)

    assert await run_jobs_at("2027-03-01T23:30:00Z") == ["Your training plan is ready"]
    assert "https://aplomb.example.com/open/home" in get_text_part(mailer.messages[0])


async def test_email_is_retried_after_smtp_failure(trainee, run_jobs_at, mailer):
    await post_receipt(trainee, create_receipt())
    mailer.is_failing = True
    await run_jobs_at("2027-03-07T12:00:00Z")
    mailer.is_failing = False

    assert await run_jobs_at("2027-03-07T12:00:30Z") == []
    assert await run_jobs_at("2027-03-07T12:02:00Z", "2027-03-07T13:00:00Z") == [TRIAL_SUBJECT]


async def test_retry_waits_for_next_morning(trainee, run_jobs_at, mailer):
    await post_receipt(trainee, create_receipt())
    mailer.is_failing = True
    await run_jobs_at("2027-03-06T18:59:00Z")
    mailer.is_failing = False

    assert await run_jobs_at("2027-03-06T19:05:00Z") == []
    assert await run_jobs_at("2027-03-07T08:00:00Z") == [TRIAL_SUBJECT]


async def test_retry_is_cancelled_once_user_has_checked_in(trainee, run_jobs_at, mailer):
    await check_in_on_march_1(trainee)
    mailer.is_failing = True
    await run_jobs_at("2027-03-08T12:00:00Z")
    mailer.is_failing = False

    await sync_changes(trainee, [create_change("checkIns", date="2027-03-08")])

    assert await run_jobs_at("2027-03-08T13:00:00Z") == []


async def test_concurrent_jobs_send_each_email_once(create_trainee, context, mailer, time_machine):
    time_machine.move_to("2027-03-07T12:00:00Z")
    trainees = [await create_trainee() for _ in range(8)]
    for trainee in trainees:
        await post_receipt(trainee, create_receipt())

    await asyncio.gather(*(queue_due_emails(context) for _ in range(3)))
    await asyncio.gather(*(deliver_queued_emails(context) for _ in range(3)))

    assert sorted(message["To"] for message in mailer.messages) == sorted(
        trainee.email for trainee in trainees
    )


async def test_crash_during_send_causes_no_duplicate(trainee, run_jobs_at, mailer, monkeypatch):
    async def send_then_crash(message):
        mailer.messages.append(message)
        raise RuntimeError("crash")

    await post_receipt(trainee, create_receipt())
    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send", send_then_crash)
        with pytest.raises(RuntimeError, match="crash"):
            await run_jobs_at("2027-03-07T12:00:00Z")

    assert await run_jobs_at("2027-03-07T15:00:00Z") == [TRIAL_SUBJECT]
