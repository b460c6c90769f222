"""Parses and publishes the city's HTML news list, which has no severity or expiry."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from urllib.parse import urljoin

from bs4 import BeautifulSoup, Tag

from evenside.cities.city import City
from evenside.clients.http import FeedError
from evenside.context import Context
from evenside.ingest.alerts.bulletins import summarize_body
from evenside.ingest.alerts.config import get_notice_config
from evenside.ingest.alerts.snow_emergency_titles import is_snow_emergency_declaration
from evenside.ingest.feed import FeedSummary
from evenside.ingest.rows import parse_rows
from evenside.ingest.text import collapse_whitespace
from evenside.services.alert_publishing import AlertMessage, publish_alerts
from evenside.services.snow_emergencies import declare_snow_emergency
from evenside.services.snow_emergency_alerts import SNOW_EMERGENCY_SUMMARY, SNOW_EMERGENCY_TITLE

NOTICE_DURATION = timedelta(days=7)


@dataclass(frozen=True)
class Post:
    url: str
    title: str
    excerpt: str
    posted_at: datetime


def publish_notices(
    context: Context, feed_name: str, html: str, *, should_push: bool = True
) -> FeedSummary:
    config = get_notice_config(context.city)
    articles = BeautifulSoup(html, "html.parser").select("div.article-summary")
    if not articles:
        raise FeedError("The page has no div.article-summary element")
    posts = parse_rows(articles, lambda article: parse_post(article, context.city, config.url))
    messages = {
        post.url: build_message(post, context.city)
        for post in posts
        if any(re.search(pattern, post.title, re.IGNORECASE) for pattern in config.topic_patterns)
    }
    now = context.get_time()
    active_messages = [message for message in messages.values() if message.expires > now]
    with context.begin() as session:
        publish_alerts(context, session, feed_name, active_messages, should_push=should_push)
        for message in active_messages:
            if message.is_snow_emergency:
                declare_snow_emergency(session, message.id, message.effective, message.expires)
    return FeedSummary(len(articles), len(articles) - len(posts))


def parse_post(article: Tag, city: City, page_url: str) -> Post:
    link = article.select_one("h2.article-title a[href]")
    time = article.select_one("time[datetime]")
    if link is None or time is None:
        raise ValueError("article lacks a title link or a time element")
    url = urljoin(page_url, str(link["href"]))
    if not url.startswith(("https://", "http://")):
        raise ValueError(f"url={url} is not an HTTP URL")
    posted_at = datetime.fromisoformat(str(time["datetime"]))
    content = article.select_one("div.article-content")
    return Post(
        url=url,
        title=collapse_whitespace(link.get_text()),
        excerpt=collapse_whitespace(content.get_text(" ")) if content else "",
        posted_at=posted_at.replace(tzinfo=posted_at.tzinfo or city.time_zone).astimezone(UTC),
    )


def build_message(post: Post, city: City) -> AlertMessage:
    is_emergency = is_snow_emergency_declaration(post.title)
    emergency_duration = timedelta(hours=city.alternate_side.snow_emergency_hours)
    return AlertMessage(
        id=post.url,
        source="city",
        severity="severe" if is_emergency else "minor",
        is_snow_emergency=is_emergency,
        title=SNOW_EMERGENCY_TITLE if is_emergency else post.title,
        summary=SNOW_EMERGENCY_SUMMARY if is_emergency else summarize_body(post.excerpt),
        body=f"{post.title}\n\n{post.excerpt}".strip() if is_emergency else post.excerpt,
        publisher=city.government_name,
        url=post.url,
        issued_at=post.posted_at,
        effective=post.posted_at,
        expires=post.posted_at + (emergency_duration if is_emergency else NOTICE_DURATION),
    )
