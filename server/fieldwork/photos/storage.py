"""The files of photos in Django's default storage."""

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from fieldwork.models import Photo
from fieldwork.photos.images import render_thumbnail


def has_file(key: str) -> bool:
    return bool(key) and default_storage.exists(key)


def read_file(key: str) -> bytes | None:
    if not has_file(key):
        return None
    with default_storage.open(key) as file:
        return bytes(file.read())


def save_file(directory: str, photo: Photo, content: bytes) -> str:
    """Returns the key of the new file."""
    return default_storage.save(f"{directory}/{photo.org_id}/{photo.id}.jpg", ContentFile(content))


def read_thumbnail(photo: Photo) -> bytes | None:
    """Returns an upright JPEG, or None when the server lacks the image of `photo`."""
    if thumbnail := read_file(photo.thumbnail_key):
        return thumbnail
    # The task has not run yet, or the broker lost it.
    content = read_file(photo.object_key)
    return render_thumbnail(content) if content else None
