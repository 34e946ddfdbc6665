"""Reads KML and GPX one feature at a time, so an invalid coordinate omits only its feature."""

import io
from collections.abc import Iterator
from typing import Any
from xml.etree import ElementTree

import gpxpy
from fastkml import Placemark
from gpxpy.gpx import GPXException

from projects.importing.readers.expansion import check_xml
from projects.importing.readers.features import Feature, build_feature_table
from projects.importing.tables import Table


def convert_placemark(element: Any) -> Feature:
    properties = {tag: element.findtext(tag) for tag in ("name", "description")}
    for data in (*element.iter("Data"), *element.iter("SimpleData")):
        key = data.get("name", "")
        properties[key] = properties.get(key) or data.findtext("value", data.text)
    try:
        placemark = Placemark.class_from_element(
            ns="", name_spaces={"kml": ""}, element=element, strict=False
        )
        geometry = placemark.geometry
    except (TypeError, ValueError):
        geometry = None
    if geometry:
        return Feature(properties, geometry.__geo_interface__)
    return Feature(properties, {} if element.findtext(".//coordinates", "").strip() else None)


def convert_gpx_element(element: ElementTree.Element) -> Feature:
    try:
        gpx = gpxpy.parse(f'<gpx version="1.1">{ElementTree.tostring(element, "unicode")}</gpx>')
    except (GPXException, ValueError):
        return Feature({"name": element.findtext("name")}, {})
    for point in gpx.waypoints:
        notes = point.description or point.comment
        geometry = {"type": "Point", "coordinates": [point.longitude, point.latitude]}
        return Feature({"name": point.name, "notes": notes, "type": point.type}, geometry)
    paths: list[Any] = [*gpx.routes, *(part for track in gpx.tracks for part in track.segments)]
    lines = [[(point.longitude, point.latitude) for point in path.points] for path in paths]
    return Feature({}, {"type": "MultiLineString", "coordinates": lines})


def iterate_features(root: ElementTree.Element) -> Iterator[Feature]:
    if root.tag == "gpx":
        return (convert_gpx_element(child) for child in root if child.tag in ("wpt", "rte", "trk"))
    if root.tag in ("kml", "Document", "Folder"):
        return map(convert_placemark, root.iter("Placemark"))
    raise ValueError(f"The root element is {root.tag}.")


def read_markup(content: bytes) -> Table:
    content = content.lstrip()
    check_xml(io.BytesIO(content))
    root = ElementTree.fromstring(content)
    # Files declare any of several namespace versions, or none.
    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2]
    return build_feature_table(iterate_features(root))
