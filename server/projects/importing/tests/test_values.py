import pytest

from projects.importing.tests.files import CLEAN_CSV, EXPECTED_LOCATIONS, list_problems, parse_file


def parse_details(headers, cells, project_unit="ft", **options):
    result = parse_file(f"Name;Lat;Lon;{headers}\nMW-1;44.5;-85.5;{cells}", project_unit, **options)
    details = dict(list(result.locations[0].items())[3:])
    return details, [problem.code for problem in result.problems]


@pytest.mark.parametrize(
    ("row", "code", "value"),
    [
        (",44.1,-85.1", "missing_name", ""),
        ("A,,", "missing_coordinates", ""),
        ("A,0,0", "missing_coordinates", ""),
        ("A,north,-85.1", "invalid_coordinate", "north"),
        ("A,44 75 00,-85.1", "invalid_coordinate", "44 75 00"),
        ("A,85.1W,44.1N", "invalid_coordinate", "85.1W"),
        ("A,-122.3,47.6", "out_of_range", "-122.3, 47.6"),
        ('A,"3,681,629.9",441989', "projected_coordinates", "3681629.9, 441989"),
        ("A,44,1,-85,1", "extra_cells", "-85"),
        ("PEÑA  2,44.1,-85.1", "duplicate_name", "3"),
        ("Total,89.25,-170.75", "summary_row", "Total"),
        ("#A,44.1,-85.1", "commented_row", "#A"),
        ('"A,44.1,-85.1\nB,44.2,-85.2', "unclosed_quote", '"A,44.1,-85.1'),
    ],
)
def test_an_unusable_row_is_listed_with_its_line_and_value(row, code, value):
    result = parse_file(CLEAN_CSV + row)
    assert (result.locations, list_problems(result)) == (EXPECTED_LOCATIONS, [(4, code, value)])


def test_a_number_sign_before_a_digit_is_part_of_the_name():
    assert parse_file(f"{CLEAN_CSV}#3,44.1,-85.1").locations[-1]["name"] == "#3"


def test_a_row_of_units_applies_to_its_columns():
    result = parse_file("Name,Lat,Lon,Depth\n,WGS84,WGS84,(m)\nA,44.1,-85.1,3.048")
    assert (result.locations[0]["well_depth"], result.problems) == (10, [])


def test_nad27_positions_are_refused():
    result = parse_file("Name,Lat,Lon,Datum\nA,44.1,-85.1,NAD27")
    assert list_problems(result) == [(2, "unsupported_datum", "NAD27")]


def test_small_values_of_a_local_grid_are_not_read_as_degrees():
    result = parse_file("Name,Northing,Easting\nA,44.1,85.1")
    assert list_problems(result) == [(2, "projected_coordinates", "44.1, 85.1")]


@pytest.mark.parametrize(
    ("headers", "cells", "expected"),
    [
        ("Well depth (m)", "3.048", {"well_depth": 10}),
        ("Well depth", "3.048 m", {"well_depth": 10}),
        ("Well depth;Depth unit", "3.048;meters", {"well_depth": 10}),
        ("Diameter (mm)", "50,8", {"casing_diameter": 2}),
        ("TOC elevation", "1,612.42", {"casing_elevation": 1612.42}),
        ("SZ_TOP(ft MSL);Ground elevation", "232.3;250.1", {"screen_top": 17.8}),
        ("Type;Well depth", "SOIL BORING;n/a", {"type": "soil_boring"}),
    ],
)
def test_details_are_converted_to_the_projects_conventions(headers, cells, expected):
    assert parse_details(headers, cells) == (expected, [])


@pytest.mark.parametrize(
    ("headers", "cells", "code"),
    [
        ("TOC elevation", "1,234", "ambiguous_number"),
        ("Well depth", "15-25", "invalid_number"),
        ("Well depth", "4 fathoms", "invalid_number"),
        ("Well depth", "-25", "negative_length"),
        ("Screen top elevation", "232.3", "screen_elevation"),
        ("Screen top;Screen bottom", "232;222", "screen_order"),
    ],
)
def test_an_unclear_detail_is_left_out_and_reported(headers, cells, code):
    assert parse_details(headers, cells) == ({}, [code])


def test_an_unlabeled_length_beside_another_unit_needs_a_choice():
    arguments = ("Well depth;Screen top (ft)", "20;10", "m")
    assert parse_details(*arguments) == ({"screen_top": 3.048}, ["ambiguous_unit"])
    assert parse_details(*arguments, length_unit="ft")[0]["well_depth"] == 6.096
