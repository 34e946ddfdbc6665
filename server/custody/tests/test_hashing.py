import json
import uuid
from datetime import UTC, datetime

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from common.serializers import validate_input
from common.times import format_utc_time
from custody.chain.hashing import has_valid_hash, hash_event_json
from custody.models import CustodyEvent
from custody.serializers.events import ShippedEventSerializer
from custody.tests.events import build_event
from custody.tests.fixture_files import read_fixture

VECTORS = read_fixture("custody-hash-vectors.json")["vectors"]
TEXTS = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=120)
TIMES = st.floats(0, 3e10).map(lambda value: format_utc_time(datetime.fromtimestamp(value, UTC)))
EVENT_FIELDS = {
    "deviceTime": TIMES,
    "gpsTime": st.none() | TIMES,
    "lat": st.none() | st.floats(-90, 90),
    "lon": st.none() | st.floats(-180, 180),
    "accuracyM": st.none() | st.floats(0, 1e9),
    "note": TEXTS,
}


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_hash_equals_the_shared_vector(vector):
    assert hash_event_json(vector["event"]) == vector["hash"]


@settings(deadline=None, suppress_health_check=list(HealthCheck))
@given(fields=st.fixed_dictionaries(EVENT_FIELDS), tracking_number=TEXTS)
def test_hash_survives_validation_and_storage(project, fields, tracking_number):
    details = {"offerId": str(uuid.uuid4()), "carrier": " UPS ", "trackingNumber": tracking_number}
    event = build_event("shipped", uuid.uuid4(), project.created_by, details, **fields)
    data = validate_input(ShippedEventSerializer, json.loads(json.dumps(event)))

    CustodyEvent.objects.create(org_id=project.org_id, project=project, **data)

    assert has_valid_hash(CustodyEvent.objects.get(id=event["id"]))


@given(notes=st.lists(TEXTS, min_size=2, max_size=2, unique=True))
def test_different_notes_give_different_hashes(notes):
    assert len({hash_event_json(VECTORS[0]["event"] | {"note": note}) for note in notes}) == 2
