from django.conf import settings
from rest_framework import serializers

from accounts.models import Role, User
from accounts.serializers.sessions import AccountSerializer
from common.limits import MAX_NAME_LENGTH
from common.serializers import ApiSerializer


class CreateOrganizationSerializer(ApiSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class ProfileSerializer(ApiSerializer):
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class CurrentAccountSerializer(AccountSerializer):
    can_create_organization = serializers.SerializerMethodField("get_can_create_organization")

    def get_can_create_organization(self, user: User) -> bool:
        return user.org_id is None and bool(settings.ALLOW_NEW_ORGANIZATIONS)


class ReceivedInvitationSerializer(ApiSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    org_name = serializers.CharField(source="org.name")
    inviter_name = serializers.CharField(source="invited_by.display_name")
