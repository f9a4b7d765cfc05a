from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    detail = serializers.CharField(help_text="A sentence that can be displayed to the user.")

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named `fields` would shadow `Serializer.fields`.
        field_errors = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()), required=False
        )
        return {**super().get_fields(), "fields": field_errors}


def describe_errors(*status_codes: int) -> dict[int, type[serializers.Serializer]]:
    """Return `extend_schema` responses for `status_codes`, and for the 503 of an outage."""
    return dict.fromkeys([*status_codes, 503], ErrorSerializer)


def require_response_properties(result: dict[str, Any], **_: object) -> dict[str, Any]:
    """Mark nullable response properties as required: only a request may omit them."""
    for name, component in result["components"]["schemas"].items():
        if "properties" in component and not name.endswith("Request"):
            component["required"] = [
                property_name
                for property_name, schema in component["properties"].items()
                if schema.get("nullable") or property_name in component.get("required", [])
            ]
    return result
