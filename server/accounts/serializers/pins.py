from accounts.serializers.fields import EmailCodeField, PinField
from common.serializers import ApiSerializer


class PinSerializer(ApiSerializer):
    pin = PinField()


class ChangePinSerializer(ApiSerializer):
    current_pin = PinField()
    new_pin = PinField()


class ResetPinSerializer(ApiSerializer):
    code = EmailCodeField()
    new_pin = PinField()
