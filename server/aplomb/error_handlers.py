"""Turns every failure into the `{code, message}` body."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from aplomb.errors import (
    ApiError,
    ErrorResponse,
    InternalError,
    MalformedRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ValidationFailedError,
)

FRAMEWORK_ERRORS: dict[int, type[ApiError]] = {404: NotFoundError, 405: MethodNotAllowedError}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail, field=error.field)
    return JSONResponse(body.model_dump(exclude_none=True), error.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            return create_error_response(error)
        error_class = FRAMEWORK_ERRORS.get(error.status_code, MalformedRequestError)
        return create_error_response(error_class(headers=dict(error.headers or {})))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        issue = error.errors()[0]
        source, *path = issue["loc"]
        field = ".".join(map(str, path)) if path and issue["type"] != "json_invalid" else source
        return create_error_response(ValidationFailedError(f"{field}: {issue['msg']}", field=field))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the exception afterwards, and Uvicorn logs it.
        return create_error_response(InternalError())
