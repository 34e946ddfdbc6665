import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from projects.importing.tests.files import CLEAN_CSV, GEOJSON
from projects.models import Location
from projects.tests.factories import ProjectFactory


@pytest.fixture
def post_file(pm_phone, project):
    def send_request(text, suffix="", phone=pm_phone, project=project):
        path = f"/projects/{project.id}/location-import{suffix}"
        return phone.client.post(path, text.encode(), content_type="application/octet-stream")

    return send_request


def test_a_preview_shows_each_change_and_saves_nothing(post_file, location):
    preview = post_file(f"{CLEAN_CSV}mw-3,1.5,2.5", "/preview").json()
    assert [entry["change"] for entry in preview["locations"]] == ["new", "new", "updated"]
    assert Location.objects.get().lat == location.lat


def test_imported_locations_and_the_outline_reach_phones(post_file, pm_phone, project):
    pm_phone.pull_changes()
    post_file(GEOJSON)
    tables = pm_phone.pull_changes()
    assert {row["shortCode"] for row in tables["locations"].values()} == {"007", "PENA2"}
    assert tables["projects"][str(project.id)]["siteOutline"][0]["isClosed"] is False


def test_importing_again_duplicates_nothing(post_file):
    post_file(CLEAN_CSV)
    assert post_file(CLEAN_CSV).json() == {"newCount": 0, "updatedCount": 0}


def test_importing_again_keeps_what_the_file_lacks(post_file):
    post_file("Name,Lat,Lon,Type,Depth,Notes\nSB-1,1.5,2.5,Soil boring,25,Gate")
    post_file("Name,Lat,Lon,Depth\nsb-1,3.5,4.5,")
    values = Location.objects.values_list("name", "lat", "type", "well_depth", "notes").get()
    assert values == ("SB-1", 3.5, "soil_boring", 25, "Gate")


def test_importing_again_after_a_restore_gives_the_same_ids(post_file):
    post_file(CLEAN_CSV)
    expected_ids = set(Location.objects.values_list("id"))
    Location.objects.all().delete()
    post_file(CLEAN_CSV)
    assert set(Location.objects.values_list("id")) == expected_ids


def test_a_deleted_location_is_imported_as_a_new_one(post_file):
    post_file(CLEAN_CSV)
    Location.objects.update(is_deleted=True)
    post_file(CLEAN_CSV)
    assert (Location.objects.count(), Location.objects.filter(is_deleted=False).count()) == (4, 2)


def test_rows_without_coordinates_are_imported_on_request(post_file):
    assert post_file(f"{CLEAN_CSV}MW-9,,", "?includesUnlocated=true").json()["newCount"] == 3


def test_short_codes_are_distinct(post_file, location):
    post_file("Name,Lat,Lon\nMW 3,1.5,2.5\nMW_3,1.5,2.5")
    assert set(Location.objects.values_list("short_code", flat=True)) == {"MW3", "MW3X2", "MW3X3"}


def test_the_query_count_does_not_depend_on_the_row_count(post_file):
    def count_queries(row_count):
        rows = "".join(f"W{index},1.{index},2.{row_count}\n" for index in range(row_count))
        with CaptureQueriesContext(connection) as queries:
            assert post_file(CLEAN_CSV + rows).status_code == 200
        return len(queries)

    count_queries(1)
    assert count_queries(2) == count_queries(300) == count_queries(700)


@pytest.mark.parametrize("suffix", ["", "/preview"])
def test_only_a_manager_of_the_project_may_import(post_file, tech_phone, suffix):
    assert post_file(CLEAN_CSV, suffix, phone=tech_phone).status_code == 403
    assert post_file(CLEAN_CSV, suffix, project=ProjectFactory()).status_code == 404
