from changes.registry import register_rule
from custody.notices.queue import queue_lab_notices
from custody.rules.coolers import settle_amendments, update_coolers

# Each rule reads what the previous one wrote.
register_rule(settle_amendments)
register_rule(update_coolers)
register_rule(queue_lab_notices)
