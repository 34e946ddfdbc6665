import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fieldwork.models import LabelPrint
from fieldwork.tests.factories import SampleFactory
from sync.tests.phone import build_item


@pytest.fixture
def sample(event, location):
    return SampleFactory(sample_set__event=event, sample_set__location=location)


def build_label(sample, **overrides):
    values = {"sampleId": str(sample.id), "coolerId": None, "code": sample.code}
    return {"id": str(uuid.uuid4()), **values, **overrides}


def build_print_item(*labels):
    batch = {"method": "printer", "printerName": "Truck", "printedAt": "2027-01-08T14:46:00.000Z"}
    return build_item("logPrints", {**batch, "labels": labels})


def test_a_print_and_a_reprint_reach_the_manager_with_their_author(tech_phone, pm_phone, sample):
    tech_phone.push_items(*[build_print_item(build_label(sample)) for _ in range(2)])
    rows = pm_phone.pull_changes()["labelPrints"].values()
    expected_row = (sample.code, str(tech_phone.user.id))
    assert [(row["code"], row["printedBy"]) for row in rows] == [expected_row] * 2


@pytest.mark.parametrize("key", ["sampleId", "coolerId"])
def test_a_print_of_a_record_that_has_not_arrived_is_deferred(tech_phone, sample, key):
    label = build_label(sample, sampleId=None) | {key: str(uuid.uuid4())}
    assert tech_phone.push_items(build_print_item(label)) == [202]


@pytest.mark.parametrize(
    "overrides", [{"sampleId": None}, {"coolerId": str(uuid.UUID(int=1))}, {"code": "P9-X-0001"}]
)
def test_one_invalid_label_refuses_the_whole_batch(tech_phone, sample, overrides):
    item = build_print_item(build_label(sample), build_label(sample, **overrides))
    assert tech_phone.push_items(item) == [400]
    assert not LabelPrint.objects.exists()


def test_a_bottle_of_another_organization_is_forbidden(tech_phone):
    assert tech_phone.push_items(build_print_item(build_label(SampleFactory()))) == [403]


def test_a_lab_receiver_cannot_log_a_print(lab_phone, sample):
    assert lab_phone.push_items(build_print_item(build_label(sample))) == [403]


def test_the_query_count_does_not_grow_with_the_item_count(tech_phone, sample):
    def count_queries(item_count):
        samples = SampleFactory.create_batch(item_count, sample_set=sample.sample_set)
        items = [build_print_item(build_label(bottle)) for bottle in samples]
        with CaptureQueriesContext(connection) as queries:
            assert tech_phone.push_items(*items) == [201] * item_count
        return len(queries)

    assert count_queries(2) >= count_queries(20)
