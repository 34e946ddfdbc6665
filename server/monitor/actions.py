from django.utils import timezone

from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.serializers import RecordSerializer
from reviews.models import ReviewItem


class ResolveReviewItemSerializer(RecordSerializer):
    class Meta:
        model = ReviewItem
        fields = ("id", "resolution_note")
        extra_kwargs = {"resolution_note": {"allow_blank": False}}  # noqa: RUF012


@register_action("resolveReviewItem", ResolveReviewItemSerializer, MANAGER_ROLES)
def resolve_review_item(work: UnitOfWork, author: User, data: ActionData) -> None:
    item = work.get_record(ReviewItem, data["id"])
    work.update_record(item, **data, resolved_at=timezone.now(), resolved_by_id=author.id)
