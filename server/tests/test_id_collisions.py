"""Phones choose the ids of new records, so a chosen id must not capture another record's data."""

import pytest

from projects.importing.services import derive_location_id
from tests.action_cases import build_action_data
from tests.mutations import rehash_events

pytestmark = pytest.mark.django_db


def test_a_cooler_cannot_take_the_id_of_a_bottle(tenant, other_tenant):
    statuses = []
    for author_tenant in (tenant, other_tenant):
        data = build_action_data("createCooler", author_tenant)
        data["id"] = tenant.collected_event["subjectId"]
        statuses.append(author_tenant.phones["tech"].push_action("createCooler", data)["status"])

    assert statuses == [409, 403]


def test_a_bottle_cannot_take_the_id_of_a_cooler(tenant):
    data = build_action_data("collectSamples", tenant)
    data["sets"][0]["bottles"][0]["event"]["subjectId"] = tenant.sealed_cooler.id
    rehash_events(data)

    assert tenant.phones["tech"].push_action("collectSamples", data)["error"]["code"] == "conflict"


def test_the_id_of_an_imported_location_depends_on_the_secret_key(tenant, settings):
    location_id = derive_location_id(tenant.project, "MW-99", set())
    settings.SECRET_KEY = "another key"

    assert derive_location_id(tenant.project, "MW-99", set()) != location_id
