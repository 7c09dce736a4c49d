from aplomb.errors import ApiError


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = "The bearer token is missing, invalid, expired or revoked."

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"
    message = "The bearer token's account was deleted."


class InvalidCodeError(ApiError):
    status = 400
    code = "invalid_code"
    message = "The sign-in code is incorrect or was already used."


class CodeExpiredError(ApiError):
    status = 400
    code = "code_expired"
    message = "The sign-in code has expired."


class TooManyAttemptsError(ApiError):
    status = 429
    code = "too_many_attempts"
    message = "The sign-in code is locked after too many incorrect attempts."


class EmailDeliveryFailedError(ApiError):
    status = 502
    code = "email_delivery_failed"
    message = "The SMTP server did not accept the sign-in e-mail."


class InvalidAppleCredentialsError(ApiError):
    status = 400
    code = "invalid_apple_credentials"
    message = "The Apple identity token or authorization code is invalid."


class AppleEmailUnverifiedError(ApiError):
    status = 400
    code = "apple_email_unverified"
    message = "The Apple identity token has no verified e-mail address."


class AppleSignInUnavailableError(ApiError):
    status = 503
    code = "apple_sign_in_unavailable"
    message = "Apple sign-in is not configured, or Apple's server is unreachable."
