"""Builds each e-mail, with an HTML part and a text part."""

from datetime import UTC, datetime, timedelta
from email import policy
from email.message import EmailMessage
from email.utils import formataddr, make_msgid
from urllib.parse import quote, urlencode

from aplomb.emails.models import EmailKind
from aplomb.emails.recipients import Recipient
from aplomb.emails.unsubscribe import create_unsubscribe_url
from aplomb.links.pages import Screen
from aplomb.localization import format_date, get_text, templates
from aplomb.schemas import Locale
from aplomb.settings import Settings

# Folding at the default 78 characters would MIME-encode the List-Unsubscribe URL, which clients then ignore.
LONG_HEADER_POLICY = policy.default.clone(max_line_length=998)

SCREENS: dict[EmailKind, Screen] = {
    "plan_ready": "home",
    "check_in_due": "check-in",
    "trial_ending": "paywall",
    "pass_ended": "paywall",
}


def render_sign_in_email(
    settings: Settings, email: str, locale: Locale, code: str, lifetime: timedelta
) -> EmailMessage:
    fragment = urlencode({"email": email, "code": code}, quote_via=quote)
    text = get_text(locale, "emails", "sign_in", minutes=lifetime // timedelta(minutes=1))
    button_url = settings.build_public_url(f"/open/sign-in#{fragment}")
    return create_message(settings, email, locale, text, button_url, code=code)


def render_notification_email(settings: Settings, recipient: Recipient, kind: EmailKind) -> EmailMessage:
    locale = recipient.preferences.locale
    expires_at = recipient.entitlement.expires_at
    expiry_date = format_date(locale, recipient.to_local_time(expires_at).date()) if expires_at else None
    is_cancelled_trial = kind == "trial_ending" and not recipient.entitlement.renews
    text = get_text(
        locale, "emails", "cancelled_trial_ending" if is_cancelled_trial else kind, date=expiry_date
    )
    button_url = settings.build_public_url(f"/open/{SCREENS[kind]}")
    unsubscribe_url = create_unsubscribe_url(settings, recipient.user_id)
    return create_message(
        settings, recipient.email, locale, text, button_url, unsubscribe_url=unsubscribe_url
    )


def create_message(
    settings: Settings,
    email: str,
    locale: Locale,
    text: dict[str, str],
    button_url: str,
    *,
    code: str | None = None,
    unsubscribe_url: str | None = None,
) -> EmailMessage:
    values = {
        "locale": locale,
        "text": text,
        "button_url": button_url,
        "code": code,
        "unsubscribe_url": unsubscribe_url,
    }
    message = EmailMessage()
    message.set_content(templates.get_template("email.txt").render(values), cte="quoted-printable")
    message.add_alternative(
        templates.get_template("email.html").render(values), "html", cte="quoted-printable"
    )

    message.policy = LONG_HEADER_POLICY
    message["From"] = formataddr((settings.mail_from.name, settings.mail_from.email))
    message["To"] = email
    message["Subject"] = text["subject"]
    message["Date"] = datetime.now(UTC)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message["Content-Language"] = locale
    message["Auto-Submitted"] = "auto-generated"
    if unsubscribe_url:
        message["List-Unsubscribe"] = f"<{unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message
