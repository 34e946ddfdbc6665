import gzip
import json

import pytest
from asgiref.testing import ApplicationCommunicator

from common.limits import MAX_FILE_BODY_BYTES, MAX_JSON_BODY_BYTES, MAX_JSON_DEPTH
from common.request_body import RequestBodyMiddleware

JSON_TYPE = (b"content-type", b"application/json")
GZIP_ENCODING = (b"content-encoding", b"gzip")


async def echo_request(scope, receive, send):
    await send({"type": "http.response.start", "status": 200, "headers": scope["headers"]})
    await send({"type": "http.response.body", "body": (await receive())["body"]})


async def send_chunks(chunks, *headers):
    communicator = ApplicationCommunicator(
        RequestBodyMiddleware(echo_request), {"headers": headers}
    )
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
    await communicator.send_input({"type": "http.request"})
    return await communicator.receive_output(10) | await communicator.receive_output(10)


async def test_a_chunked_body_gets_a_content_length():
    response = await send_chunks([b"{", b"}"], JSON_TYPE)
    assert (b"content-length", b"2") in response["headers"]


async def test_the_charset_parameter_is_dropped():
    response = await send_chunks([], (b"content-type", b"application/json; charset=zlib"))
    assert JSON_TYPE in response["headers"]


async def test_a_json_body_over_its_limit_gets_a_json_413():
    response = await send_chunks([bytes(MAX_JSON_BODY_BYTES), b" "], JSON_TYPE)
    assert (response["status"], json.loads(response["body"])["code"]) == (413, "too_large")


async def test_a_file_at_its_limit_is_passed_on():
    assert (await send_chunks([bytes(MAX_FILE_BODY_BYTES)]))["status"] == 200


async def test_a_declared_length_over_the_limit_is_refused_without_the_body():
    header = (b"content-length", str(MAX_FILE_BODY_BYTES + 1).encode())
    assert (await send_chunks([], header))["status"] == 413


async def test_a_gzip_body_is_decompressed():
    assert (await send_chunks([gzip.compress(b"{}")], JSON_TYPE, GZIP_ENCODING))["body"] == b"{}"


async def test_the_limit_applies_to_the_decompressed_size():
    body = gzip.compress(bytes(MAX_JSON_BODY_BYTES + 1))
    assert (await send_chunks([body], JSON_TYPE, GZIP_ENCODING))["status"] == 413


async def test_a_corrupt_gzip_body_gets_400():
    assert (await send_chunks([b"not gzip"], JSON_TYPE, GZIP_ENCODING))["status"] == 400


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 5000])
def test_deeply_nested_json_is_refused(client, depth):
    response = client.post("/auth/code", "[" * depth + "]" * depth, "application/json")
    assert "levels deep" in response.json()["message"]


def test_an_unknown_path_gets_a_json_404(client):
    assert client.get("/unknown").json()["code"] == "not_found"
