import pytest

from projects.tests.factories import ProjectFactory


def build_path(project):
    return f"/projects/{project.id}/archive-subscription"


@pytest.fixture
def archived_project(pm_phone, project, event):
    pm_phone.pull_changes()
    pm_phone.push_action("updateProject", {"id": project.id, "archived": True})
    pm_phone.pull_changes()
    return project


def test_archiving_keeps_only_the_project_row_on_a_managers_phone(pm_phone, archived_project):
    assert list(pm_phone.tables["projects"]) == [str(archived_project.id)]
    assert pm_phone.tables["samplingEvents"] == {}


def test_a_subscription_delivers_the_records_to_its_user_alone(
    pm_phone, owner_phone, archived_project
):
    pm_phone.client.put(build_path(archived_project))
    assert len(pm_phone.pull_changes()["samplingEvents"]) == 1
    assert owner_phone.pull_changes()["samplingEvents"] == {}


def test_unsubscribing_removes_the_records_again(pm_phone, archived_project):
    pm_phone.client.put(build_path(archived_project))
    pm_phone.pull_changes()
    pm_phone.client.delete(build_path(archived_project))
    assert pm_phone.pull_changes()["samplingEvents"] == {}


def test_a_technician_cannot_subscribe(tech_phone, archived_project):
    assert tech_phone.client.put(build_path(archived_project)).status_code == 403


def test_a_project_of_another_organization_is_not_found(pm_phone):
    assert pm_phone.client.put(build_path(ProjectFactory())).status_code == 404
