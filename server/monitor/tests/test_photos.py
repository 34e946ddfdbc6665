from io import BytesIO
from unittest.mock import patch

import pytest
from django.core.files.storage import default_storage
from PIL import Image

from accounts.tests.factories import UserFactory
from fieldwork.models import Photo
from monitor.tests.photos import IMAGE, add_photo, build_image, build_photo_data, put_image
from projects.tests.factories import LocationFactory
from sync.tests.phone import Phone


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def photo_id(tech_phone, event):
    return add_photo(tech_phone, event)


def get_thumbnail_size(phone, photo_id):
    return Image.open(BytesIO(phone.client.get(f"/photos/{photo_id}/thumbnail").content)).size


def test_a_manager_receives_the_uploaded_bytes(tech_phone, pm_phone, photo_id):
    put_image(tech_phone, photo_id)
    assert pm_phone.client.get(f"/photos/{photo_id}").content == IMAGE


def test_a_pull_delivers_the_new_upload_state(tech_phone, pm_phone, photo_id):
    assert pm_phone.pull_changes()["photos"][photo_id]["uploadState"] == "pending"
    put_image(tech_phone, photo_id)
    assert pm_phone.pull_changes()["photos"][photo_id]["uploadState"] == "uploaded"


def test_a_photo_without_an_image_has_its_own_error_code(pm_phone, photo_id):
    assert pm_phone.client.get(f"/photos/{photo_id}").json()["code"] == "photo_not_uploaded"


def test_a_repeated_upload_writes_no_second_file(tech_phone, photo_id, media_root):
    assert [put_image(tech_phone, photo_id).status_code for _ in range(2)] == [200, 200]
    assert len(list(media_root.rglob("*.jpg"))) == 1


def test_a_repeated_upload_replaces_a_lost_file(tech_phone, photo_id):
    put_image(tech_phone, photo_id)
    default_storage.delete(Photo.objects.get().object_key)
    put_image(tech_phone, photo_id)
    assert tech_phone.client.get(f"/photos/{photo_id}").content == IMAGE


@pytest.mark.parametrize("content", [build_image((10, 10)), b""], ids=["other", "empty"])
def test_other_bytes_cannot_replace_the_image(tech_phone, photo_id, content):
    put_image(tech_phone, photo_id)
    assert put_image(tech_phone, photo_id, content).status_code == 409


@pytest.mark.parametrize(
    "content",
    [IMAGE[: len(IMAGE) // 2], build_image(image_format="PNG"), build_image((2049, 8)), b"text"],
    ids=["truncated", "png", "oversized", "text"],
)
def test_an_invalid_image_is_refused(tech_phone, event, media_root, content):
    response = put_image(tech_phone, add_photo(tech_phone, event, content), content)
    assert response.json()["code"] == "photo_invalid"
    assert list(media_root.iterdir()) == []


def test_case_21_the_thumbnail_applies_the_exif_orientation(tech_phone, pm_phone, event):
    content = build_image((1024, 768), orientation=6)
    photo_id = add_photo(tech_phone, event, content)
    put_image(tech_phone, photo_id, content)
    assert get_thumbnail_size(pm_phone, photo_id) == (384, 512)


def test_a_task_stores_the_thumbnail(tech_phone, photo_id, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        put_image(tech_phone, photo_id)
    assert Image.open(default_storage.path(Photo.objects.get().thumbnail_key)).size == (512, 384)


def test_a_thumbnail_is_served_with_the_broker_down(
    tech_phone, photo_id, django_capture_on_commit_callbacks
):
    with (
        patch("fieldwork.tasks.create_thumbnail.delay", side_effect=ConnectionError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        put_image(tech_phone, photo_id)
    assert get_thumbnail_size(tech_phone, photo_id) == (512, 384)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_users_who_do_not_pull_a_photo_cannot_read_it(
    org, tech_phone, lab_phone, courier_phone, photo_id, suffix
):
    put_image(tech_phone, photo_id)
    phones = [lab_phone, courier_phone, Phone(UserFactory(org=org)), Phone(UserFactory(role="pm"))]
    assert {phone.client.get(f"/photos/{photo_id}{suffix}").status_code for phone in phones} == {
        404
    }


def test_only_the_author_uploads_the_image(pm_phone, photo_id):
    assert put_image(pm_phone, photo_id).status_code == 404


def test_a_reassigned_author_still_uploads(tech_phone, event, photo_id):
    event.assignee_ids = []
    event.save()
    assert put_image(tech_phone, photo_id).status_code == 200


def test_a_deleted_photo_is_not_served(tech_phone, pm_phone, photo_id):
    put_image(tech_phone, photo_id)
    pm_phone.push_action("deletePhoto", {"id": photo_id})
    assert pm_phone.client.get(f"/photos/{photo_id}").status_code == 404


@pytest.mark.parametrize("action", ["updateCaption", "deletePhoto"])
def test_a_technician_cannot_edit_the_photo_of_another(org, photo_id, action):
    result = Phone(UserFactory(org=org)).push_action(action, {"id": photo_id, "caption": "Cap"})
    assert result["status"] == 403


def test_a_location_of_another_project_is_refused(org, tech_phone, event):
    data = build_photo_data(event, locationId=LocationFactory(project__org=org).id)
    assert tech_phone.push_action("addPhoto", data)["status"] == 400
