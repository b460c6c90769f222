from dev.feeds import alerts, chargers, garages, parking, resident
from dev.feeds.adapter import FeedSource, Responder


def build_responders(source: FeedSource) -> dict[str, Responder]:
    """Return a responder for every feed, keyed by URL prefix."""
    return {
        **parking.build_responders(source),
        **garages.build_responders(source),
        **resident.build_responders(source),
        **alerts.build_responders(source),
        **chargers.build_responders(source),
    }
