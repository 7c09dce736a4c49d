"""Errors with stable codes. A domain declares its own as subclasses of `ApiError`."""

from collections import defaultdict
from typing import Any, ClassVar

from pydantic import BaseModel, Field
from pydantic.config import JsonDict
from starlette.exceptions import HTTPException


class ApiError(HTTPException):
    status: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[str]

    def __init__(
        self, message: str | None = None, *, field: str | None = None, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(self.status, message or self.message, headers)
        self.field = field


class MalformedRequestError(ApiError):
    status = 400
    code = "malformed_request"
    message = "The request cannot be parsed."


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = "The resource does not exist."


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"
    message = "The route does not accept this method."


class RequestTooLargeError(ApiError):
    status = 413
    code = "request_too_large"
    message = "The request body exceeds the size limit."


class ValidationFailedError(ApiError):
    status = 422
    code = "validation_failed"
    message = "The value of `field` is missing or invalid."


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    message = "The server failed to handle the request."


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    message = "The database or the file storage is unavailable."


def list_error_codes(base_class: type[ApiError]) -> list[str]:
    return [code for error in base_class.__subclasses__() for code in (error.code, *list_error_codes(error))]


def add_error_codes(schema: JsonDict) -> None:
    schema["enum"] = [*sorted(list_error_codes(ApiError))]


class ErrorResponse(BaseModel):
    code: str = Field(json_schema_extra=add_error_codes)
    message: str
    field: str | None = Field(default=None, description="Dotted path of the invalid request field")


def describe_errors(*errors: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that shows `errors` in OpenAPI."""
    descriptions: defaultdict[int, list[str]] = defaultdict(list)
    for error in errors:
        descriptions[error.status].append(f"`{error.code}`: {error.message}")
    return {
        status: {"model": ErrorResponse, "description": " ".join(lines)}
        for status, lines in descriptions.items()
    }
