import uuid
from functools import partial

import pytest

from accounts.models import Lab
from accounts.tests.factories import LabFactory
from accounts.tests.support import run_concurrently
from sync.models import PushedItem
from sync.tests.lab_items import build_lab_item, build_rename_item
from sync.tests.phone import Phone

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 8
PUSHES_PER_WRITER = 10


def test_a_puller_misses_no_row_of_eight_parallel_writers(pm_phone):
    finished_phones = []

    def push_labs(phone):
        try:
            for _ in range(PUSHES_PER_WRITER):
                assert phone.push_items(build_lab_item(uuid.uuid4())) == [201]
        finally:
            finished_phones.append(phone)

    def pull_repeatedly():
        while len(finished_phones) < WRITER_COUNT:
            pm_phone.pull_page()

    pm_phone.pull_changes()
    writers = [partial(push_labs, Phone(pm_phone.user)) for _ in range(WRITER_COUNT)]
    run_concurrently([*writers, pull_repeatedly])
    assert len(pm_phone.pull_changes()["labs"]) == WRITER_COUNT * PUSHES_PER_WRITER


def test_an_item_and_the_record_it_cites_are_both_applied_when_pushed_at_once(
    pm_phone, owner_phone
):
    for _ in range(20):
        lab_id = uuid.uuid4()
        run_concurrently(
            [
                partial(pm_phone.push_items, build_rename_item(lab_id, "Renamed")),
                partial(owner_phone.push_items, build_lab_item(lab_id)),
            ]
        )
        assert Lab.objects.get(id=lab_id).name == "Renamed"
    assert not PushedItem.objects.exclude(state="applied").exists()


def test_batches_that_edit_rows_in_opposite_order_are_both_applied(org, pm_phone, owner_phone):
    labs = LabFactory.create_batch(30, org=org)

    def rename_labs(phone, ordered_labs):
        # Distinct names make each row a statement of its own, so the two transactions deadlock.
        return phone.push_items(*(build_rename_item(lab.id, str(lab.id)) for lab in ordered_labs))

    statuses = run_concurrently(
        [partial(rename_labs, pm_phone, labs), partial(rename_labs, owner_phone, labs[::-1])]
    )
    assert statuses == [[201] * len(labs)] * 2
