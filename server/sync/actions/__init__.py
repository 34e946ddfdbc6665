from sync.actions import amendments, collection, prints

__all__ = ["amendments", "collection", "prints"]
