import csv
import io
from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from projects.importing.parser import get_name_key
from projects.importing.problems import FileError
from projects.importing.tests.files import GEOJSON, GPX, KML, parse_file
from projects.models import Location

DETAILED_CSV = "Name,Lat,Lon,Depth,TOC,Notes\nA,44.5,-85.25,25,612.4,Gate\nB,44.7,-85.5,3 m,,\n"
LOCATIONS = st.fixed_dictionaries(
    {
        "name": st.from_regex(r'[A-Z0-9][a-z0-9,;"é -]{0,10}[0-9]', fullmatch=True),
        "lat": st.integers(1, 90_00000).map(lambda value: value / 1e5),
        "lon": st.integers(-180_00000, 180_00000).map(lambda value: value / 1e5),
    }
)


@settings(deadline=None)
@given(
    st.lists(LOCATIONS, min_size=1, max_size=8, unique_by=lambda item: get_name_key(item["name"])),
    st.permutations(["name", "lat", "lon"]),
    st.sampled_from(",;\t|"),
    st.sampled_from(".,"),
)
def test_written_locations_are_read_back(locations, headers, separator, decimal_mark):
    output = io.StringIO()
    rows = [[str(item[key]).replace(".", decimal_mark) for key in headers] for item in locations]
    csv.writer(output, delimiter=separator).writerows([headers, *rows])
    assert parse_file(output.getvalue()).locations == locations


@settings(deadline=None, max_examples=300)
@given(st.sampled_from([DETAILED_CSV, GEOJSON, GPX, KML]), st.data())
def test_a_damaged_file_is_refused_or_gives_valid_locations(content, data):
    index = data.draw(st.integers(0, len(content)))
    insertion = data.draw(st.text(max_size=5) | st.sampled_from(["e99", "NaN", '"', "\x00", "999"]))
    with suppress(FileError):
        for values in parse_file(content[:index] + insertion + content[index + 1 :]).locations:
            Location(**values).clean_fields(
                exclude=[field.name for field in Location._meta.fields if field.name not in values]
            )
