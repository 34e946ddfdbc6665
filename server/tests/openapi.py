import yaml
from django.conf import settings

DOCUMENT = yaml.load((settings.BASE_DIR / "openapi.yaml").read_bytes(), yaml.CSafeLoader)
SCHEMAS = DOCUMENT["components"]["schemas"]
# Maps each operationId to its method and its path template.
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def get_schema(reference):
    return SCHEMAS[reference.rpartition("/")[2]]


# Maps each action to the schema of its `data`.
ACTION_SCHEMAS = {
    action: get_schema(reference)["properties"]["data"]
    for action, reference in SCHEMAS["PayloadRequest"]["discriminator"]["mapping"].items()
}


def iterate_fields(schema, path=()):
    """Yields the path and the schema of each nested value. A list contributes its index 0."""
    [schema] = schema.get("allOf", [schema])
    if "$ref" in schema:
        schema = get_schema(schema["$ref"])
    if path:
        yield path, schema
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        yield from iterate_fields(child, (*path, key))
