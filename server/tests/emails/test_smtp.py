"""`SmtpMailer` against maildev, a real SMTP server."""

from datetime import UTC, datetime, timedelta

import pytest
from pydantic import AnyUrl

from aplomb.emails.mailer import MailerError, SmtpMailer
from aplomb.emails.recipients import load_recipients
from aplomb.emails.rendering import render_notification_email, render_sign_in_email
from aplomb_dev.processes import find_free_port
from tests.helpers import get_text_part


def create_sign_in_message(settings):
    return render_sign_in_email(settings, "lea@example.com", "fr", "012345", timedelta(minutes=15))


async def deliver(inbox, message):
    await SmtpMailer(AnyUrl(inbox.smtp_url)).send(message)
    return next(
        received for received in inbox.read_messages() if received["Message-ID"] == message["Message-ID"]
    )


async def test_french_email_arrives_with_text_and_html_parts(inbox, settings):
    received = await deliver(inbox, create_sign_in_message(settings))

    assert received["Subject"] == "Connecte-toi à Aplomb"
    assert "c’est parti" in get_text_part(received)
    assert ">012345</p>" in received.get_body(["html"]).get_content()


async def test_unsubscribe_header_arrives_unencoded(inbox, settings, session, free_trainee):
    [recipient] = await load_recipients(session, [free_trainee.id], datetime.now(UTC))

    received = await deliver(inbox, render_notification_email(settings, recipient, "plan_ready"))

    raw_headers = dict(received.raw_items())
    assert raw_headers["List-Unsubscribe"].startswith("<https://aplomb.example.com/unsubscribe?token=")
    assert raw_headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


async def test_unreachable_server_raises_mailer_error(settings):
    mailer = SmtpMailer(AnyUrl(f"smtp://127.0.0.1:{find_free_port()}"))

    with pytest.raises(MailerError):
        await mailer.send(create_sign_in_message(settings))


async def test_remote_server_without_verified_tls_gets_no_message(inbox, settings, monkeypatch):
    monkeypatch.setattr("aplomb.emails.mailer.is_loopback_host", lambda _host: False)

    with pytest.raises(MailerError):
        await deliver(inbox, create_sign_in_message(settings))
