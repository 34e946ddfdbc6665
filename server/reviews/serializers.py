from rest_framework import serializers

from common.serializers import RecordSerializer
from reviews.models import ReviewItem


class ReviewItemSerializer(RecordSerializer):
    details = serializers.DictField()

    class Meta:
        model = ReviewItem
        fields = (
            "id",
            "kind",
            "project_id",
            "subject_id",
            "user_id",
            "details",
            "created_at",
            "resolved_at",
            "resolved_by_id",
            "resolution_note",
        )
