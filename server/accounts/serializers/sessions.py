from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import Role, User
from accounts.serializers.fields import EmailCodeField, LowercaseEmailField
from common.limits import MAX_NAME_LENGTH
from common.serializers import ApiSerializer, UtcDateTimeField


class AccountSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    org_id = serializers.UUIDField(allow_null=True)
    role = serializers.ChoiceField(Role.choices)
    lab_id = serializers.UUIDField(allow_null=True)
    has_pin = serializers.SerializerMethodField("get_has_pin")

    @extend_schema_field(bool)
    def get_has_pin(self, user: User) -> bool:
        return bool(user.pin_hash)


class SendCodeSerializer(ApiSerializer):
    email = LowercaseEmailField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = EmailCodeField()
    installation_id = serializers.UUIDField()
    device_name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class SessionSerializer(ApiSerializer):
    token = serializers.CharField()
    issued_at = UtcDateTimeField()
    device_id = serializers.UUIDField()
    account = AccountSerializer()
