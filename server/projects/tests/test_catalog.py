import pytest

from accounts.tests.factories import UserFactory
from projects.models import Analysis
from sync.tests.phone import Phone


@pytest.fixture
def founder_phone(db):
    phone = Phone(UserFactory(org=None))
    phone.client.post("/orgs", {"name": "Northshore Environmental"}, format="json")
    phone.pull_changes()
    return phone


def test_the_first_pull_of_a_new_organization_has_the_default_catalog(founder_phone):
    hold_times = {
        row["name"]: row["holdTimeHours"] for row in founder_phone.tables["analyses"].values()
    }
    assert hold_times["Nitrate 300.0"] == 48
    assert hold_times["Soil PCBs 8082A"] is None


def test_a_deleted_entry_is_not_seeded_again(founder_phone):
    analysis = Analysis.objects.get(name="VOCs 8260D")
    founder_phone.push_action("updateAnalysis", {"id": analysis.id, "isDeleted": True})
    assert (
        founder_phone.client.put("/me/profile", {"displayName": "Maya"}, format="json").status_code
        == 200
    )
    founder_phone.pull_changes()
    assert Analysis.objects.get(name="VOCs 8260D").is_deleted


def test_another_organization_cannot_edit_an_entry(founder_phone, pm_phone):
    data = {"id": Analysis.objects.first().id, "bottleCount": 2}
    assert pm_phone.push_action("updateAnalysis", data)["status"] == 403
