"""Bounds request bodies before Django reads them, which it does whole and for any URL."""

import json
import zlib
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from common.errors import ApiError, InvalidError
from common.limits import MAX_FILE_BODY_BYTES, MAX_JSON_BODY_BYTES

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[Any, Any, Any], Awaitable[None]]

GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


def check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise ApiError(413, "too_large", f"The request body exceeds {max_bytes} bytes.")


def decompress_body(body: bytes, max_bytes: int) -> bytes:
    try:
        content = zlib.decompressobj(GZIP_WINDOW_BITS).decompress(body, max_bytes + 1)
    except zlib.error as error:
        raise InvalidError("Content-Encoding is gzip, but the body is not.") from error
    check_size(len(content), max_bytes)
    return content


async def read_body(receive: Receive, headers: dict[bytes, bytes]) -> bytes | None:
    """Returns None when the client disconnects first."""
    is_json = b"json" in headers.get(b"content-type", b"").lower()
    max_bytes = MAX_JSON_BODY_BYTES if is_json else MAX_FILE_BODY_BYTES
    check_size(int(headers.get(b"content-length", 0)), max_bytes)
    body = bytearray()
    while (message := await receive())["type"] == "http.request":
        body += message.get("body", b"")
        check_size(len(body), max_bytes)
        if not message.get("more_body"):
            is_compressed = headers.get(b"content-encoding") == b"gzip"
            return decompress_body(bytes(body), max_bytes) if is_compressed else bytes(body)
    return None


async def send_refusal(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    body = json.dumps({"code": error.code, "message": error.message}).encode()
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})


def build_headers(headers: list[tuple[bytes, bytes]], body: bytes) -> list[tuple[bytes, bytes]]:
    """Drops Content-Type's parameters: Django decodes the query with any codec named there."""
    replacements = {
        b"content-length": str(len(body)).encode(),
        b"content-type": dict(headers).get(b"content-type", b"").partition(b";")[0],
    }
    return [*(header for header in headers if header[0] not in replacements), *replacements.items()]


class RequestBodyMiddleware:
    """Passes on a bounded, decompressed body. DRF reads a body only with a Content-Length."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            body = await read_body(receive, dict(scope["headers"]))
        except ApiError as error:
            await send_refusal(send, error)
            return
        if body is None:
            return
        headers = build_headers(scope["headers"], body)
        unread_messages = [{"type": "http.request", "body": body}]

        async def receive_message() -> Message:
            return unread_messages.pop() if unread_messages else await receive()

        await self.application({**scope, "headers": headers}, receive_message, send)
