"""Builds two organizations once. Each test runs in a savepoint, and none may commit."""

import logging

import pytest
from django.test import override_settings

from tests.callers import create_caller_phones, roll_back_writes
from tests.tenant import Tenant


@pytest.fixture(scope="package")
def package_transaction(django_db_setup, django_db_blocker, tmp_path_factory):
    media_settings = override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media"))
    with django_db_blocker.unblock(), media_settings, roll_back_writes():
        yield


@pytest.fixture(scope="package")
def tenant(package_transaction):
    return Tenant()


@pytest.fixture(scope="package")
def other_tenant(package_transaction):
    return Tenant()


@pytest.fixture(scope="package")
def phones(tenant, other_tenant):
    return create_caller_phones(tenant, other_tenant)


@pytest.fixture(autouse=True)
def check_error_log(caplog):
    """An exception in a rule, a deferred item or a lab notice is logged instead of raised."""
    yield
    errors = [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR]
    assert errors == []
