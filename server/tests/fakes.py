from email.message import EmailMessage

from aplomb.emails.mailer import MailerError


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_failing = False

    async def send(self, message: EmailMessage) -> None:
        if self.is_failing:
            raise MailerError
        self.messages.append(message)
