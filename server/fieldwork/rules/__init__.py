from fieldwork.rules import event_status, plan_changes, repeated_work

__all__ = ["event_status", "plan_changes", "repeated_work"]
