from email.message import EmailMessage
from urllib.parse import quote, urlencode

from aplomb.schemas import Locale
from aplomb.settings import Settings


def render_sign_in_email(settings: Settings, recipient: str, locale: Locale, code: str) -> EmailMessage:
    fragment = urlencode({"email": recipient, "code": code}, quote_via=quote)
    message = EmailMessage()
    message["From"] = str(settings.mail_from)
    message["To"] = recipient
    message["Subject"] = "Aplomb"
    message["Content-Language"] = locale
    message.set_content(f"{code}\n\n{settings.build_public_url('/open/sign-in')}#{fragment}\n")
    return message
