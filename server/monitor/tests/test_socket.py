import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Device, User
from accounts.tests.factories import UserFactory
from monitor.notifications import running_tasks
from monitor.routing import websocket_urlpatterns
from monitor.subscriptions import Subscription
from monitor.tests.photos import add_photo
from sync.tests.phone import Phone

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
CHANGED = {"type": "websocket.send", "text": "changed"}
REFUSAL = {"type": "websocket.close", "code": 4401}

commit_photo = database_sync_to_async(add_photo)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(URLRouter(websocket_urlpatterns), "/changes")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def frequent_token_checks(monkeypatch):
    monkeypatch.setattr("monitor.consumers.TOKEN_TIMEOUT_SECONDS", 2)
    monkeypatch.setattr("monitor.consumers.TOKEN_CHECK_INTERVAL_SECONDS", 0.05)


async def send_token(socket, token):
    """Returns the server's first message."""
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_to(token)
    return await socket.receive_output(TIMEOUT_SECONDS)


async def test_a_commit_sends_a_message_without_data(socket, pm_phone, tech_phone, event):
    await send_token(socket, pm_phone.token)
    await commit_photo(tech_phone, event)
    assert await socket.receive_output(TIMEOUT_SECONDS) == CHANGED


@pytest.mark.parametrize("token", ["text", "é"])
async def test_an_invalid_token_is_refused(socket, token):
    assert await send_token(socket, token) == REFUSAL


async def test_a_user_without_an_organization_is_refused(socket):
    phone = await database_sync_to_async(lambda: Phone(UserFactory(org=None)))()
    assert await send_token(socket, phone.token) == REFUSAL


async def test_a_socket_without_a_token_is_closed(frequent_token_checks, socket):
    await socket.connect(TIMEOUT_SECONDS)
    assert await socket.receive_output(TIMEOUT_SECONDS) == REFUSAL


async def test_a_revoked_device_gets_no_further_message(socket, pm_phone, tech_phone, event):
    await send_token(socket, pm_phone.token)
    await Device.objects.filter(id=pm_phone.device.id).aupdate(token_version=2)
    await commit_photo(tech_phone, event)
    assert await socket.receive_output(TIMEOUT_SECONDS) == REFUSAL


async def test_deactivation_closes_an_idle_socket(frequent_token_checks, socket, pm_phone):
    assert await send_token(socket, pm_phone.token) == CHANGED
    await User.objects.aupdate(is_active=False)
    assert await socket.receive_output(TIMEOUT_SECONDS) == REFUSAL


async def test_expiry_closes_an_idle_socket(frequent_token_checks, socket, pm_phone):
    token = AccessToken(pm_phone.token)
    token.set_exp(lifetime=timedelta(seconds=3))
    assert await send_token(socket, str(token)) == CHANGED
    assert await socket.receive_output(TIMEOUT_SECONDS) == REFUSAL


async def test_a_push_returns_while_the_channel_layer_is_stalled(tech_phone, event):
    release = asyncio.Event()
    with patch.object(get_channel_layer(), "group_send", lambda *args: release.wait()):
        await commit_photo(tech_phone, event)
        assert running_tasks
        release.set()
        await asyncio.gather(*running_tasks)


async def test_a_channel_layer_error_is_only_logged(tech_phone, event, caplog):
    with patch.object(get_channel_layer(), "group_send", side_effect=ConnectionError):
        await commit_photo(tech_phone, event)
        await asyncio.gather(*running_tasks)
    assert "ConnectionError" in caplog.text


def test_an_assigned_technician_is_notified_once(pm_phone, tech_phone, event):
    subscription = Subscription(tech_phone.token.encode())
    add_photo(pm_phone, event)
    assert [subscription.poll_changes(), subscription.poll_changes()] == [True, False]


@pytest.mark.parametrize("role", ["lab", "courier", "tech"])
def test_nobody_is_notified_of_work_that_they_cannot_see(org, lab, tech_phone, event, role):
    phone = Phone(UserFactory(org=org, role=role, lab=lab if role == "lab" else None))
    subscription = Subscription(phone.token.encode())
    add_photo(tech_phone, event)
    assert not subscription.poll_changes()
