import datetime
import json

import pytest
from django.core.management import CommandError, call_command

from common.errors import ApiError
from projects.importing.tests.files import (
    CLEAN_CSV,
    EXPECTED_LOCATIONS,
    GEOJSON,
    GPX,
    KML,
    build_archive,
    build_geojson,
    build_workbook,
    list_problems,
    parse_file,
)

MAP_FILES = {
    "geojson": GEOJSON,
    "gpx": GPX,
    "kml": KML,
    "kml without a namespace": KML.replace(' xmlns="http://www.opengis.net/kml/2.2"', ""),
}
EQUIVALENT_FILES = MAP_FILES | {
    "clean": CLEAN_CSV,
    "title": f"Riverside wells, surveyed by Lee, Park, and Sons\n\n{CLEAN_CSV}",
    "comments": f"# name, latitude, longitude\n{CLEAN_CSV}# checked, 2 wells\n",
    "commented header": f"#{CLEAN_CSV}",
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,\n"),
    "decimal commas": CLEAN_CSV.replace(",", ";").replace(".", ","),
    "letter case": CLEAN_CSV.replace("Name,Latitude,Longitude", "WELL_ID,lat,LONG"),
    "carriage returns": CLEAN_CSV.replace("\n", "\r"),
    "utf-16 tabs": CLEAN_CSV.replace(",", "\t").encode("utf-16"),
    "windows-1252": CLEAN_CSV.encode("cp1252"),
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "minutes and seconds": CLEAN_CSV.replace("44.5,-85.25", "44°30'00\"N,W 85° 15.0'"),
    "negative formats": CLEAN_CSV.replace("-85.25", "(85.25)").replace("-", "−"),
    "west header": CLEAN_CSV.replace("Longitude", "Longitude (W)").replace("-", ""),
    "xlsx": build_workbook([7, 44.5, -85.25], [], ["Peña 2", "44.75", -85.5]),
    "kmz": build_archive("doc.kml", KML),
}
REFUSED_FILES = {
    "empty": ("", "import_empty"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1", "import_old_workbook"),
    "truncated kml": (KML[:-20], "import_unreadable"),
    "other archive": (build_archive("wells.shp", "x"), "import_unreadable"),
    "over 10 MB": ("x" * (10 * 2**20 + 1), "too_large"),
    "10,001 rows": (CLEAN_CSV + "A,1,2\n" * 9999, "import_too_many_rows"),
    "large archive": (build_archive("doc.kml", " " * 51 * 2**20), "import_too_complex"),
    "many elements": (f"<kml>{'<a/>' * 300_001}</kml>", "import_too_complex"),
    "entity": ('<!DOCTYPE kml [<!ENTITY a "b">]><kml>&a;</kml>', "import_too_complex"),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_each_form_of_a_file_gives_the_same_locations(name):
    result = parse_file(EQUIVALENT_FILES[name])
    assert (result.locations, result.problems) == (EXPECTED_LOCATIONS, [])


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_an_unusable_file_is_refused_with_its_cause(name):
    content, expected_code = REFUSED_FILES[name]
    with pytest.raises(ApiError) as raised:
        parse_file(content)
    assert raised.value.code == expected_code


@pytest.mark.parametrize("name", MAP_FILES)
def test_a_line_becomes_the_outline(name):
    points = [{"lat": 44, "lon": -85}, {"lat": 45, "lon": -86}]
    assert parse_file(MAP_FILES[name]).table.outline == [{"is_closed": False, "points": points}]


def test_a_polygon_becomes_a_closed_outline():
    content = build_geojson(("Site", "MultiPolygon", [[[[1, 1], [2, 1], [2, 2], [1, 1]]]]))
    assert [path["is_closed"] for path in parse_file(content).table.outline] == [True]


@pytest.mark.parametrize("name", MAP_FILES)
def test_an_invalid_coordinate_omits_only_its_feature(name):
    result = parse_file(MAP_FILES[name].replace("-85.5", "west"))
    assert result.locations == EXPECTED_LOCATIONS[:1]
    assert [(problem.line, problem.name) for problem in result.problems] == [(2, "Peña 2")]


def test_a_name_that_a_spreadsheet_made_a_date_is_reported():
    result = parse_file(build_workbook([datetime.date(2027, 3, 1), 44.5, -85.25]))
    assert list_problems(result) == [(2, "name_is_date", "2027-03-01")]


def test_a_file_without_a_header_keeps_its_first_row():
    content = CLEAN_CSV.partition("\n")[2]
    assert parse_file(content).problems[0].code == "missing_columns"
    assert (
        parse_file(content, columns={"name": 0, "lat": 1, "lon": 2}).locations == EXPECTED_LOCATIONS
    )


def test_the_command_prints_locations_without_a_database(tmp_path, capsys):
    (path := tmp_path / "wells.csv").write_text(CLEAN_CSV, "utf-8")
    call_command("preview_locations", path)
    assert json.loads(capsys.readouterr().out)["locations"] == EXPECTED_LOCATIONS


def test_the_command_fails_when_no_location_can_be_read(tmp_path):
    (path := tmp_path / "wells.csv").write_text("Well,Easting,Northing\nMW-1,441989.5,3681629.9")
    with pytest.raises(CommandError, match="projected"):
        call_command("preview_locations", path)
