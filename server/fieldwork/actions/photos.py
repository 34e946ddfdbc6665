from rest_framework import serializers

from accounts.models import User
from accounts.permissions import FIELD_ROLES, MANAGER_ROLES
from changes.registry import ActionData, register_action
from changes.unit_of_work import UnitOfWork
from common.errors import ForbiddenError
from common.models import POSITION_FIELD_NAMES
from common.serializers import RecordSerializer
from fieldwork.models import Photo
from fieldwork.references import get_event_location, list_location_references
from projects.assignments import get_assigned_event


class AddPhotoSerializer(RecordSerializer):
    sha256 = serializers.RegexField(r"^[0-9a-f]{64}$")

    class Meta:
        model = Photo
        fields = (
            "id",
            "event_id",
            "location_id",
            "caption",
            "sha256",
            "taken_at",
            *POSITION_FIELD_NAMES,
        )


class UpdateCaptionSerializer(RecordSerializer):
    class Meta:
        model = Photo
        fields = ("id", "caption")


class DeletePhotoSerializer(RecordSerializer):
    class Meta:
        model = Photo
        fields = ("id",)


def get_editable_photo(work: UnitOfWork, author: User, data: ActionData) -> Photo:
    photo = work.get_record(Photo, data["id"])
    if photo.taken_by_id != author.id and author.role not in MANAGER_ROLES:
        raise ForbiddenError(f"Photo {photo.id} was added by another user.")
    return photo


# Only phones enforce the limit for each location: two offline phones can exceed it together.
@register_action("addPhoto", AddPhotoSerializer, FIELD_ROLES, list_location_references)
def add_photo(work: UnitOfWork, author: User, data: ActionData) -> None:
    event = get_assigned_event(work, author, data["event_id"])
    if data["location_id"]:
        get_event_location(work, event, data["location_id"])
    work.insert_record(Photo, **data, project_id=event.project_id, taken_by=author)


@register_action("updateCaption", UpdateCaptionSerializer, FIELD_ROLES)
def update_caption(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.update_record(get_editable_photo(work, author, data), caption=data["caption"])


@register_action("deletePhoto", DeletePhotoSerializer, FIELD_ROLES)
def delete_photo(work: UnitOfWork, author: User, data: ActionData) -> None:
    work.update_record(get_editable_photo(work, author, data), is_deleted=True)
