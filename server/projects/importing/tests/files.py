import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from projects.importing.parser import ImportOptions, parse_location_file

CLEAN_CSV = "Name,Latitude,Longitude\n007,44.5,-85.25\nPeña 2,44.75,-85.5\n"
EXPECTED_LOCATIONS = [
    {"name": "007", "lat": 44.5, "lon": -85.25},
    {"name": "Peña 2", "lat": 44.75, "lon": -85.5},
]
KML = """<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
<Placemark><name>007</name><Point><coordinates>-85.25,44.5,0</coordinates></Point></Placemark>
</Folder>
<Placemark><name>Peña 2</name><Point><coordinates>-85.5, 44.75</coordinates></Point></Placemark>
<Placemark><LineString><coordinates>-85,44 -86,45</coordinates></LineString></Placemark>
</Document></kml>"""
GPX = """<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">
<wpt lat="44.5" lon="-85.25"><name>007</name></wpt>
<wpt lat="44.75" lon="-85.5"><name>Peña 2</name></wpt>
<trk><trkseg><trkpt lat="44" lon="-85"/><trkpt lat="45" lon="-86"/></trkseg></trk></gpx>"""


def build_geojson(*entries):
    features = [
        {"properties": {"name": name}, "geometry": {"type": kind, "coordinates": coordinates}}
        for name, kind, coordinates in entries
    ]
    return json.dumps({"type": "FeatureCollection", "features": features})


GEOJSON = build_geojson(
    ("007", "Point", [-85.25, 44.5]),
    ("Peña 2", "Point", ["-85.5", "44.75"]),
    ("Fence", "LineString", [[-85, 44], [-86, 45]]),
)


def build_archive(member_name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return output.getvalue()


def build_workbook(*rows):
    """The wells follow a cover sheet, and their names have the format 000."""
    workbook = Workbook()
    workbook.active.append(["Survey", "January"])
    sheet = workbook.create_sheet("Wells")
    for row in [["Name", "Latitude", "Longitude"], *rows]:
        sheet.append(row)
        if row and isinstance(row[0], int):
            sheet.cell(sheet.max_row, 1).number_format = "000"
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_file(content, project_unit="ft", **options):
    content = content.encode() if isinstance(content, str) else content
    return parse_location_file(content, project_unit, ImportOptions(**options))


def list_problems(result):
    return [(problem.line, problem.code, problem.value) for problem in result.problems]
