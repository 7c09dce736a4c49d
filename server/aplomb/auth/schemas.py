from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from aplomb.accounts.schemas import Account
from aplomb.schemas import ApiModel, Locale, ShortText

# `EmailStr` trims the address and normalizes its Unicode form, but keeps the case of the local part.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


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
