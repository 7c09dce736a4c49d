"""Which scheduled e-mails a user is due, and at what time of day."""

from datetime import date, datetime, time, timedelta

from aplomb.emails.models import EmailKind
from aplomb.emails.recipients import Recipient
from aplomb.schemas import format_timestamp

DAYTIME_START = time(9)
DAYTIME_END = time(20)
TRIAL_NOTICE_PERIOD = timedelta(days=2)
PASS_NOTICE_PERIOD = timedelta(days=7)
MAX_CHECK_IN_EMAIL_COUNT = 3
ONE_WEEK = timedelta(weeks=1)


def is_daytime(recipient: Recipient, now: datetime) -> bool:
    return DAYTIME_START <= recipient.to_local_time(now).time() < DAYTIME_END


def list_due_emails(recipient: Recipient, now: datetime) -> dict[EmailKind, str]:
    """Return the key of each kind that is due. A key stays the same for as long as its occasion lasts."""
    entitlement = recipient.entitlement
    if not recipient.preferences.notifications_enabled or entitlement.expires_at is None:
        return {}

    due_emails: dict[EmailKind, str] = {}
    time_left = entitlement.expires_at - now
    if entitlement.status == "trial" and timedelta(0) < time_left <= TRIAL_NOTICE_PERIOD:
        due_emails["trial_ending"] = format_timestamp(entitlement.expires_at)
    if (
        entitlement.status == "expired"
        and entitlement.product_id != "monthly"
        and -time_left <= PASS_NOTICE_PERIOD
    ):
        due_emails["pass_ended"] = format_timestamp(entitlement.expires_at)
    if entitlement.is_entitled and (due_date := find_check_in_due_date(recipient, now)):
        due_emails["check_in_due"] = due_date.isoformat()
    return due_emails


def find_check_in_due_date(recipient: Recipient, now: datetime) -> date | None:
    """Return the latest weekly due date, until three have passed unanswered since the first purchase."""
    start_date = recipient.last_check_in_date
    if start_date is None and recipient.first_plan_generated_at:
        # The start weight, entered with the first plan, stands in for a check-in.
        start_date = recipient.to_local_time(recipient.first_plan_generated_at).date()
    first_entitled_at = recipient.entitlement.first_entitled_at
    if start_date is None or first_entitled_at is None:
        return None
    week_number = (recipient.to_local_time(now).date() - start_date) // ONE_WEEK
    first_week_number = max(1, (recipient.to_local_time(first_entitled_at).date() - start_date) // ONE_WEEK)
    is_due = first_week_number <= week_number < first_week_number + MAX_CHECK_IN_EMAIL_COUNT
    return start_date + week_number * ONE_WEEK if is_due else None
