import os
import secrets
import subprocess
import sys

from django.conf import settings


def run_deploy_check(**overrides):
    environment = {
        "PATH": os.environ["PATH"],
        "ALLOWED_HOSTS": "sampling.example.org",
        "DATABASE_URL": "postgres:///vialtrail",
        "EMAIL_FROM": "sampling@example.org",
        "EMAIL_URL": "smtp://localhost",
        "MEDIA_ROOT": "media",
        "REDIS_URL": "redis://localhost",
        **overrides,
    }
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_the_default_settings_refuse_to_start_without_a_secret_key():
    assert "Set the SECRET_KEY environment variable" in run_deploy_check().stderr


def test_the_default_settings_refuse_a_short_secret_key():
    assert "SECRET_KEY must have at least" in run_deploy_check(SECRET_KEY="secret").stderr


def test_the_deploy_check_is_clean():
    result = run_deploy_check(SECRET_KEY=secrets.token_urlsafe(50))
    assert "no issues (0 silenced)" in result.stdout, result.stderr


def test_the_health_endpoint_needs_no_token(client, db):
    assert client.get("/health").status_code == 204
