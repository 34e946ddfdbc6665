from rest_framework import serializers

from accounts.models import Role
from accounts.serializers.fields import LowercaseEmailField
from common.limits import MAX_NAME_LENGTH
from common.serializers import ApiSerializer


class CreateOrganizationSerializer(ApiSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class ProfileSerializer(ApiSerializer):
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class InviteSerializer(ApiSerializer):
    email = LowercaseEmailField()
    role = serializers.ChoiceField(Role.choices)
    lab_id = serializers.UUIDField(allow_null=True)


class ReceivedInvitationSerializer(ApiSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    org_name = serializers.CharField(source="org.name")
    inviter_name = serializers.CharField(source="invited_by.display_name")
