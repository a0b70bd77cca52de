"""Every value that `openapi.json` lets a caller send has a stated limit."""

from tests.support.openapi import OPENAPI_DOCUMENT

BOUNDED_FORMATS = {"uuid", "date", "date-time"}


def has_limits(schema):
    if "enum" in schema or "const" in schema:
        return True
    match schema.get("type"):
        case "string":
            return "maxLength" in schema or schema.get("format") in BOUNDED_FORMATS
        case "array":
            return "maxItems" in schema
        case "integer" | "number":
            has_minimum = schema.keys() & {"minimum", "exclusiveMinimum"}
            return has_minimum and schema.keys() & {"maximum", "exclusiveMaximum"}
        case "object":
            return "properties" in schema
        case "boolean" | "null":
            return True
        case _:
            return "anyOf" in schema


def list_schemas(name, schema):
    """Yield `schema` and every schema inside it, each with its dotted name."""
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]]
    yield name, schema
    for property_name, child in schema.get("properties", {}).items():
        yield from list_schemas(f"{name}.{property_name}", child)
    for child in schema.get("anyOf", []):
        yield from list_schemas(name, child)
    if "items" in schema:
        yield from list_schemas(f"{name}[]", schema["items"])


def list_request_schemas():
    for operations in OPENAPI_DOCUMENT["paths"].values():
        for operation in operations.values():
            name = operation["operationId"]
            for parameter in operation.get("parameters", []):
                yield from list_schemas(f"{name}?{parameter['name']}", parameter["schema"])
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield from list_schemas(name, content["schema"])


def test_every_request_value_has_limits():
    schemas = list(list_request_schemas())

    assert schemas
    assert [name for name, schema in schemas if not has_limits(schema)] == []
