import pytest
from django.db import DatabaseError, connection, transaction

from custody.models import CustodyEvent


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE custody_custodyevent SET note = 'Edited'",
        "DELETE FROM custody_custodyevent",
        "TRUNCATE custody_custodyevent",
    ],
)
@pytest.mark.usefixtures("collected_events")
def test_database_refuses_to_change_an_event(statement):
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE custody_custodyevent ENABLE TRIGGER refuse_truncate")
        with pytest.raises(DatabaseError, match="append-only"), transaction.atomic():
            cursor.execute(statement)

    assert CustodyEvent.objects.filter(note="").count() == 3


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_api_answers_405_even_to_the_owner(owner_phone, collected_events, method):
    response = owner_phone.client.generic(method, f"/custody-events/{collected_events[0]['id']}")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
