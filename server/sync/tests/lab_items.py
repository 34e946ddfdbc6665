from sync.tests.phone import build_item


def build_lab_item(lab_id):
    return build_item("createLab", {"id": lab_id, "name": "Lab", "contactEmail": "a@example.com"})


def build_rename_item(lab_id, name):
    return build_item("updateLab", {"id": lab_id, "name": name})
