from rest_framework import serializers

from accounts.models import Device, Invitation, Role, User
from accounts.records import UserSerializer
from accounts.serializers.fields import LowercaseEmailField
from common.serializers import ApiSerializer, RecordSerializer


class MemberRoleSerializer(ApiSerializer):
    role = serializers.ChoiceField(Role.choices)
    lab_id = serializers.UUIDField(allow_null=True, default=None)


class InviteSerializer(MemberRoleSerializer):
    email = LowercaseEmailField()


class MemberStatusSerializer(ApiSerializer):
    active = serializers.BooleanField(source="is_active")


class MemberDeviceSerializer(RecordSerializer):
    class Meta:
        model = Device
        fields = ("id", "name", "last_sync_at", "is_signed_in")


class MemberSerializer(UserSerializer):
    devices = MemberDeviceSerializer(many=True)

    class Meta:
        model = User
        fields = (*UserSerializer.Meta.fields, "email", "devices")


class SentInvitationSerializer(RecordSerializer):
    class Meta:
        model = Invitation
        fields = ("id", "email", "role", "lab_id", "created_at")


class TeamSerializer(ApiSerializer):
    members = MemberSerializer(many=True)
    invitations = SentInvitationSerializer(many=True)
