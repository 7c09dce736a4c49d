import asyncio
import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote

import structlog
from pydantic import AnyUrl

from aplomb.settings import is_loopback_host

TIMEOUT_SECONDS = 10
SUBMISSION_PORT = 587

logger = structlog.get_logger()


class MailerError(Exception):
    """The SMTP server is unreachable or refused the message."""


class Mailer(Protocol):
    async def send(self, message: EmailMessage) -> None:
        """Raise `MailerError` unless the message was accepted."""


@dataclass(frozen=True)
class SmtpMailer:
    url: AnyUrl

    async def send(self, message: EmailMessage) -> None:
        try:
            await asyncio.to_thread(self._send_blocking, message)
        except OSError as error:
            logger.warning("smtp_failed", error=repr(error))
            raise MailerError from error

    def _send_blocking(self, message: EmailMessage) -> None:
        with closing(self._connect()) as connection:
            if self.url.scheme == "smtp" and not is_loopback_host(self.url.host):
                connection.starttls(context=ssl.create_default_context())
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            connection.send_message(message)
            # The message is accepted by now: reporting a failed QUIT would cause a duplicate.
            with suppress(OSError):
                connection.quit()

    def _connect(self) -> smtplib.SMTP:
        host = (self.url.host or "").strip("[]")
        if self.url.scheme == "smtps":
            port = self.url.port or smtplib.SMTP_SSL_PORT
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context())
        return smtplib.SMTP(host, self.url.port or SUBMISSION_PORT, timeout=TIMEOUT_SECONDS)
