from custody.actions import coolers, offers, packing, receipts

__all__ = ["coolers", "offers", "packing", "receipts"]
