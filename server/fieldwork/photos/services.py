from hashlib import sha256
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.permissions import get_org_id
from changes.unit_of_work import open_unit_of_work
from common.errors import ApiError
from fieldwork.models import Photo, UploadState
from fieldwork.photos.images import check_image
from fieldwork.photos.storage import has_file, save_file
from fieldwork.tasks import create_thumbnail


def store_image(user: User, photo_id: UUID, content: bytes) -> Photo:
    """Stores the image of a photo that `user` added. Repeating it writes nothing."""
    with open_unit_of_work(get_org_id(user), user.id) as work:
        photo = get_object_or_404(Photo.objects.select_for_update(), id=photo_id, taken_by=user)
        if sha256(content).hexdigest() != photo.sha256:
            raise ApiError(409, "photo_mismatch", f"The body's SHA-256 is not {photo.sha256}.")
        if has_file(photo.object_key):
            return photo
        check_image(content)
        object_key = save_file("photos", photo, content)
        work.update_record(photo, object_key=object_key, upload_state=UploadState.UPLOADED)
        transaction.on_commit(lambda: create_thumbnail.delay(str(photo_id)), robust=True)
    return photo
