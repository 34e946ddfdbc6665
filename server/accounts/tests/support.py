import re
import uuid
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import patch

from django.core import mail
from django.db import connection
from rest_framework.test import APIClient


def request_code(email):
    return APIClient().post("/auth/code", {"email": email}, format="json")


def receive_code(email):
    request_code(email)
    return re.findall(r"\d{6}", str(mail.outbox[-1].body))[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def verify_code(email, code, installation_id=None):
    device = {"installationId": installation_id or uuid.uuid4(), "deviceName": "Pixel"}
    return APIClient().post("/auth/verify", {"email": email, "code": code, **device}, format="json")


def get_token_status(token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


def get_error(response):
    return response.status_code, response.json()["code"]


def send_org_request(phone, method, path="", **body):
    send_request = getattr(phone.client, method)
    return send_request(f"/orgs/{phone.user.org_id}{path}", body, format="json")


def send_invitation(phone, email, role="tech", **body):
    return send_org_request(phone, "post", "/invites", email=email, role=role, **body)


def patch_smtp_failure(error=ConnectionRefusedError):
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
