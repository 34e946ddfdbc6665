from common.serializers import RecordSerializer
from reviews.models import ReviewItem


# `monitor.review_schema` describes it in the OpenAPI file, as a union by `kind`.
class ReviewItemSerializer(RecordSerializer):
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
