from rest_framework import serializers

from accounts.records import UserSerializer
from accounts.serializers.fields import EmailCodeField, PinField
from common.serializers import ApiSerializer
from custody.actions.receipts import AcceptOfferSerializer, ReceiveCoolerSerializer


class SendHandoverCodeSerializer(ApiSerializer):
    offer_id = serializers.UUIDField()
    recipient_id = serializers.UUIDField()


class VerifyHandoverCodeSerializer(SendHandoverCodeSerializer):
    code = EmailCodeField()


class HandoverSessionSerializer(ApiSerializer):
    token = serializers.CharField()
    recipient = UserSerializer()
    bottle_codes = serializers.ListField(
        child=serializers.CharField(), help_text="Empty unless the recipient is a lab user."
    )


class HandoverAcceptanceSerializer(AcceptOfferSerializer):
    pin = PinField()


class HandoverReceiptSerializer(ReceiveCoolerSerializer):
    pin = PinField()
