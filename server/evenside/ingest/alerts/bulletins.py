"""Turns teletype and HTML text into paragraphs that reflow on a phone."""

import re
import textwrap

from evenside.ingest.text import collapse_whitespace

MAX_SUMMARY_LENGTH = 240

PRODUCT_CODE = re.compile(r"[A-Z]{5,6}")
SECTION_LABEL = re.compile(r"^([A-Z][A-Z /]{2,30})\.\.\.\s*")
SUMMARY_LABELS = ("What: ", "Hazard: ")


def reflow_bulletin(text: str) -> str:
    """Remove hard line breaks and product codes, and rewrite "* WHAT..." as "What: "."""
    paragraphs = []
    for block in re.split(r"\n\s*\n", text):
        lines = re.split(r"\n(?=- )", block.strip().removeprefix("* "))
        paragraph = "\n".join(collapse_whitespace(line) for line in lines)
        if paragraph and not PRODUCT_CODE.fullmatch(paragraph):
            paragraphs.append(SECTION_LABEL.sub(format_section_label, paragraph))
    return "\n\n".join(paragraphs)


def format_section_label(match: re.Match[str]) -> str:
    return f"{match[1].capitalize()}: "


def summarize_body(body: str) -> str:
    """Return the paragraph that names the hazard, or else the start of `body`."""
    hazard_paragraphs = (
        paragraph.removeprefix(label)
        for paragraph in body.split("\n\n")
        for label in SUMMARY_LABELS
        if paragraph.startswith(label)
    )
    return textwrap.shorten(next(hazard_paragraphs, body), MAX_SUMMARY_LENGTH, placeholder="…")
