"""Reads rows in a serializer's output format, without running the serializer on each row.

Parsing UUIDs, timestamps and JSON into Python objects only to format them again is most of the
cost of a large pull. Here PostgreSQL returns them as text, which goes into the response as it is.
"""

from typing import Any

import orjson
from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast
from rest_framework import serializers

from common.validation import get_shared_serializer

# Django sets the connection's time zone to UTC.
TIMESTAMP_FORMAT = Value('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
JSON_FIELD_TYPES = (serializers.DictField, serializers.JSONField)


def read_rows(
    queryset: QuerySet[Any], serializer_class: type[serializers.Serializer]
) -> list[dict[str, Any]]:
    fields = get_shared_serializer(serializer_class).fields
    names = list(fields)
    json_names = [name for name in names if isinstance(fields[name], JSON_FIELD_TYPES)]
    columns = [_select_column(field) for field in fields.values()]
    rows = [dict(zip(names, values, strict=True)) for values in queryset.values_list(*columns)]
    for row in rows:
        for name in json_names:
            row[name] = orjson.Fragment(row[name])
    return rows


def _select_column(field: serializers.Field) -> F | Func:
    column = F("__".join(field.source_attrs))
    if isinstance(field, serializers.DateTimeField):
        return Func(column, TIMESTAMP_FORMAT, function="to_char", output_field=TextField())
    if isinstance(field, (serializers.UUIDField, *JSON_FIELD_TYPES)):
        return Cast(column, TextField())
    return column
