from rest_framework import serializers

from common.serializers import ApiSerializer


class PlanRecordIdSerializer(ApiSerializer):
    id = serializers.UUIDField()
