import uuid
from collections import defaultdict

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.authentication import issue_session_token
from accounts.tests.factories import DeviceFactory


def build_item(action, data):
    payload = {"action": action, "schemaVersion": 1, "data": data}
    return {"id": str(uuid.uuid4()), "table": "records", "payload": payload}


class Phone:
    """A signed-in API client that keeps what it pulls in `tables[name][id]`."""

    def __init__(self, user):
        self.user = user
        self.device = DeviceFactory(user=user)
        self.token = issue_session_token(self.device)
        self.client = APIClient(headers={"Authorization": f"Bearer {self.token}"})
        self.database_id = uuid.uuid4()
        self.cursor = None
        self.tables = defaultdict(dict)
        self.code_blocks = []

    def post_items(self, *items, device_time=None):
        body = {"deviceTime": device_time or timezone.now(), "items": items}
        return self.client.post("/sync/push", body, format="json")

    def push_items(self, *items):
        """Returns the status of each item."""
        return [result["status"] for result in self.post_items(*items).json()["results"]]

    def push_action(self, action, data):
        """Returns the result of one new item."""
        return self.post_items(build_item(action, data)).json()["results"][0]

    def pull_page(self):
        query = {"databaseId": self.database_id} | ({"since": self.cursor} if self.cursor else {})
        response = self.client.get("/sync/pull", query)
        assert response.status_code == 200, response.content
        page = response.json()
        for table, rows in page["rows"].items():
            self.tables[table].update({row["id"]: row for row in rows})
        for table, record_ids in page["tombstones"].items():
            for record_id in record_ids:
                self.tables[table].pop(record_id, None)
        self.code_blocks += [block for block in page["codeBlocks"] if block not in self.code_blocks]
        self.cursor = page["cursor"]
        return page

    def pull_changes(self):
        while self.pull_page()["hasMore"]:
            pass
        return self.tables
