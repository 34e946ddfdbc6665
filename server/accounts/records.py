"""The account records that phones pull."""

from rest_framework import serializers

from accounts.models import Lab, Organization, User
from common.serializers import RecordSerializer


class OrganizationSerializer(RecordSerializer):
    class Meta:
        model = Organization
        fields = ("id", "name", "created_at")


class LabSerializer(RecordSerializer):
    class Meta:
        model = Lab
        fields = ("id", "name", "contact_email")


class UserSerializer(RecordSerializer):
    active = serializers.BooleanField(source="is_active")

    class Meta:
        model = User
        fields = ("id", "display_name", "role", "lab_id", "active")
