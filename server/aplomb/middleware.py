"""ASGI middleware for the request log and the body size limits."""

import time
from collections.abc import Mapping
from dataclasses import dataclass

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aplomb.errors import RequestTooLargeError

logger = structlog.get_logger()


@dataclass
class RequestLogMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status = 500
        start_time = time.perf_counter()

        async def record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        structlog.contextvars.clear_contextvars()
        try:
            await self.app(scope, receive, record_status)
        finally:
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info(
                "request", method=scope["method"], path=scope["path"], status=status, duration_ms=duration_ms
            )


@dataclass
class BodyLimitMiddleware:
    """Stops reading an oversized body. Starlette's own middleware answers in plain text, without a code."""

    app: ASGIApp
    default_max_bytes: int
    max_bytes_by_path: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.max_bytes_by_path.get(scope["path"], self.default_max_bytes)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes <= max_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_bytes:
                    return message
            raise RequestTooLargeError(f"The request body exceeds {max_bytes} bytes.")

        await self.app(scope, receive_within_limit, send)
