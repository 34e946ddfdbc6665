import uuid
from hashlib import sha256
from io import BytesIO

from PIL import ExifTags, Image


def build_image(size=(640, 480), image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    Image.linear_gradient("L").resize(size).save(output, image_format, exif=exif)
    return output.getvalue()


IMAGE = build_image()


def build_photo_data(event, content=IMAGE, **overrides):
    return {
        "id": str(uuid.uuid4()),
        "eventId": event.id,
        "locationId": None,
        "caption": "",
        "sha256": sha256(content).hexdigest(),
        "takenAt": "2027-01-08T14:00:00.000Z",
        "lat": None,
        "lon": None,
        "accuracyM": None,
        "isLowAccuracy": False,
        **overrides,
    }


def add_photo(phone, event, content=IMAGE, **overrides):
    """Pushes the record without its image, and returns its id."""
    data = build_photo_data(event, content, **overrides)
    assert phone.push_action("addPhoto", data)["status"] == 201
    return data["id"]


def put_image(phone, photo_id, content=IMAGE):
    return phone.client.put(f"/photos/{photo_id}", content, content_type="image/jpeg")
