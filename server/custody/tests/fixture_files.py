import json

from django.conf import settings


def read_fixture(file_name):
    """Reads a file that the app's tests read too."""
    return json.loads((settings.BASE_DIR.parent / "test" / "fixtures" / file_name).read_bytes())
