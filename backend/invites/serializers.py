from rest_framework import serializers
from rest_framework.reverse import reverse

from common.fields import TimestampField
from invites.models import Invite


class InviteSerializer(serializers.Serializer):
    code = serializers.CharField()
    url = serializers.SerializerMethodField()
    expiresAt = TimestampField(source="expires_at")

    def get_url(self, invite: Invite) -> str:
        return reverse("invite-page", args=[invite.code], request=self.context["request"])


class InvitePreviewSerializer(serializers.Serializer):
    tripTitle = serializers.CharField(source="trip.title")
    coverEmoji = serializers.CharField(source="trip.cover_emoji", allow_null=True)
    startDate = serializers.DateField(source="trip.start_date", allow_null=True)
    endDate = serializers.DateField(source="trip.end_date", allow_null=True)
    memberCount = serializers.IntegerField(source="member_count")
    isMember = serializers.BooleanField(source="is_member")


class JoinResponseSerializer(serializers.Serializer):
    tripId = serializers.UUIDField(source="id")
