import json
from typing import Any

from projects.importing.readers.expansion import MAX_NODE_COUNT, check_expansion
from projects.importing.readers.features import Feature, build_feature_table
from projects.importing.tables import Table


def convert_feature(item: Any) -> Feature:
    """`item` may also be a bare geometry."""
    if not isinstance(item, dict) or "geometry" not in item:
        return Feature({}, item)
    return Feature({"id": item.get("id")} | (item.get("properties") or {}), item["geometry"])


def read_geojson(text: str) -> Table:
    check_expansion(text.count("[") + text.count("{"), MAX_NODE_COUNT, "JSON containers")
    document = json.loads(text)
    items = document if isinstance(document, list) else document.get("features", [document])
    return build_feature_table(map(convert_feature, items))
