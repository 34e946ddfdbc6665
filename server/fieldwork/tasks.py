from celery import shared_task

from fieldwork.models import Photo
from fieldwork.photos.storage import has_file, read_thumbnail, save_file


@shared_task
def create_thumbnail(photo_id: str) -> None:
    photo = Photo.objects.get(id=photo_id)
    if not has_file(photo.thumbnail_key) and (thumbnail := read_thumbnail(photo)):
        photo.thumbnail_key = save_file("thumbnails", photo, thumbnail)
        photo.save(update_fields=["thumbnail_key"])
