import uuid
from dataclasses import replace
from unittest.mock import DEFAULT, Mock

import pytest
from django.db import IntegrityError

from accounts.models import Lab
from accounts.services.membership import join_organization
from accounts.tests.factories import UserFactory
from changes.registry import ACTIONS
from sync.models import PushedItem
from sync.tests.lab_items import build_lab_item, build_rename_item


@pytest.fixture
def rules(monkeypatch):
    """Two rules. The first raises on its first call."""
    mocks = [Mock(__name__="first", side_effect=[RuntimeError, None]), Mock(__name__="second")]
    monkeypatch.setattr("sync.reconciliation.RULES", mocks)
    return mocks


def fail_next_rename(monkeypatch, error):
    action = ACTIONS["updateLab"]
    handler = Mock(wraps=action.handler, side_effect=[error, DEFAULT])
    monkeypatch.setitem(ACTIONS, "updateLab", replace(action, handler=handler))


def test_a_rule_that_raises_does_not_block_the_next_rule(pm_phone, rules):
    assert pm_phone.push_items(build_lab_item(uuid.uuid4())) == [201]
    assert rules[1].call_count == 1


def test_a_rule_that_raised_gets_its_changes_again(pm_phone, rules):
    lab_ids = [uuid.uuid4(), uuid.uuid4()]
    for lab_id in lab_ids:
        pm_phone.push_items(build_lab_item(lab_id))
    assert [rule.call_args.args[1][Lab] for rule in rules] == [set(lab_ids), {lab_ids[1]}]


def test_a_deferred_item_that_is_sent_again_gets_202(pm_phone):
    item = build_rename_item(uuid.uuid4(), "Renamed")
    assert pm_phone.push_items(item) + pm_phone.push_items(item) == [202, 202]


def test_a_deferred_item_that_loses_a_race_is_applied(pm_phone, monkeypatch):
    lab_id = uuid.uuid4()
    pm_phone.push_items(build_rename_item(lab_id, "Renamed"))
    fail_next_rename(monkeypatch, IntegrityError)
    pm_phone.push_items(build_lab_item(lab_id))
    assert Lab.objects.get().name == "Renamed"


def test_a_deferred_item_that_raises_does_not_block_the_next_item(pm_phone, monkeypatch):
    lab_id = uuid.uuid4()
    pm_phone.push_items(build_rename_item(lab_id, "First"), build_rename_item(lab_id, "Second"))
    fail_next_rename(monkeypatch, RuntimeError)
    pm_phone.push_items(build_lab_item(lab_id))
    states = PushedItem.objects.order_by("id").values_list("state", flat=True)
    assert list(states) == ["deferred", "applied", "applied"]


def test_an_item_that_cites_a_user_waits_until_the_user_joins(org, pm_phone, event):
    user = UserFactory(org=None)
    result = pm_phone.push_action("updateEvent", {"id": event.id, "assigneeIds": [user.id]})
    join_organization(user, org.id, "tech")
    assignee_ids = pm_phone.pull_changes()["samplingEvents"][str(event.id)]["assigneeIds"]
    assert (result["status"], assignee_ids) == (202, [str(user.id)])
