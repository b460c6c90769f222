from dev.feeds.adapter import FeedSource, Responder


def build_responders(source: FeedSource) -> dict[str, Responder]:
    return {}
