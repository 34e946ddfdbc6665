"""The photo endpoints. They live in this app because their access check is the pull's."""

from typing import IO, Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import BaseParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ApiError
from common.serializers import ErrorSerializer, RecordSerializer
from common.views import describe_endpoint
from fieldwork.models import Photo
from fieldwork.photos.services import store_image
from fieldwork.photos.storage import read_file, read_thumbnail
from sync.access.grants import select_visible_rows

JPEG_MEDIA_TYPE = "image/jpeg"
IMAGE_RESPONSES = {(200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY, "4XX": ErrorSerializer}


class UploadedPhotoSerializer(RecordSerializer):
    class Meta:
        model = Photo
        fields = ("id", "upload_state")


class JpegParser(BaseParser):
    media_type = JPEG_MEDIA_TYPE

    def parse(self, stream: IO[Any], *args: Any, **kwargs: Any) -> dict[str, bytes]:
        return {"content": stream.read()}


def get_visible_photo(request: Request, photo_id: UUID) -> Photo:
    photos = select_visible_rows(get_request_user(request), Photo)
    photo: Photo = get_object_or_404(photos, id=photo_id, is_deleted=False)
    return photo


def build_image_response(content: bytes | None) -> HttpResponse:
    if content is None:
        raise ApiError(404, "photo_not_uploaded", "The image has not been uploaded.")
    # The app keeps its own copy for each user, and deletes it at sign-out.
    return HttpResponse(content, JPEG_MEDIA_TYPE, headers={"Cache-Control": "no-store"})


class PhotoView(APIView):
    parser_classes = (JpegParser,)

    @extend_schema(operation_id="getPhoto", responses=IMAGE_RESPONSES)
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        return build_image_response(read_file(get_visible_photo(request, photo_id).object_key))

    @describe_endpoint(
        "uploadPhoto",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        response=UploadedPhotoSerializer,
    )
    def put(self, request: Request, photo_id: UUID) -> Response:
        """Stores the image of an `addPhoto` item that the same user pushed. It is repeatable."""
        # An empty body skips the parser.
        content = dict(request.data).get("content", b"")
        photo = store_image(get_request_user(request), photo_id, content)
        return Response(UploadedPhotoSerializer(photo).data)


class ThumbnailView(APIView):
    @extend_schema(operation_id="getThumbnail", responses=IMAGE_RESPONSES)
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        return build_image_response(read_thumbnail(get_visible_photo(request, photo_id)))
