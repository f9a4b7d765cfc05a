import unicodedata
from typing import Any

from django.core.validators import EmailValidator
from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH
from common.fields import TextField
from common.validation import INVALID_FORMAT


class EmailAddressField(TextField):
    """An email address in NFKC and lowercase, trimmed and without invisible characters.

    Mail delivery ignores these differences, so they must not create a second account.
    """

    def __init__(self) -> None:
        super().__init__("An email address", max_length=254, allow_blank=False)
        self.validators.append(EmailValidator(code=INVALID_FORMAT))

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        characters = (character for character in text if unicodedata.category(character) != "Cf")
        return "".join(characters).strip().lower()


class SignInCodeSerializer(serializers.Serializer):
    email = EmailAddressField()


class VerificationSerializer(serializers.Serializer):
    email = EmailAddressField()
    code = TextField("A code", max_length=32, allow_blank=False)

    def validate_code(self, code: str) -> str:
        return "".join(code.split())


class RefreshTokenSerializer(serializers.Serializer):
    refreshToken = serializers.CharField(source="refresh_token")


class AccessTokenSerializer(serializers.Serializer):
    accessToken = serializers.CharField(source="access_token")


class UserSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    email = serializers.CharField(read_only=True)
    displayName = TextField("A name", max_length=MAX_DISPLAY_NAME_LENGTH, source="display_name")


class SessionSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    user = UserSerializer()
