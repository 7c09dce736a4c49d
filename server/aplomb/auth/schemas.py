from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from aplomb.accounts.schemas import Account
from aplomb.schemas import ApiModel, Locale, ShortText


def normalize_email(text: str) -> str:
    """Ignore case, outer spaces and the Unicode form. `test_environment` allows `.test` domains."""
    return validate_email(text.strip(), check_deliverability=False, test_environment=True).normalized.lower()


EmailAddress = Annotated[
    str, Field(max_length=320, json_schema_extra={"format": "email"}), AfterValidator(normalize_email)
]


def remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


class SignInLinkRequest(ApiModel):
    email: EmailAddress
    locale: Locale


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    code: Annotated[ShortText, AfterValidator(remove_separators)]


class AppleSignInRequest(ApiModel):
    identity_token: str = Field(min_length=1, max_length=8192)
    nonce: ShortText = Field(description="The raw nonce, whose SHA-256 hex digest the app passed to Apple")
    authorization_code: ShortText
    locale: Locale


class SignInResponse(ApiModel):
    token: str
    user: Account
