"""The stored text format: paragraphs, `## ` headings, and links to figures and sources."""

import re

REFERENCE_PATTERN = re.compile(
    r"\[(?P<text>[^\[\]]*)\]\((?P<scheme>figure|source):(?P<id>[fs]\d+)\)"
)
PARAGRAPH_SEPARATOR = "\n\n"
HEADING_PREFIX = "## "

# A model's references use braces, so those are replaced along with the link brackets.
_BRACKET_REPLACEMENTS = str.maketrans("[]{}", "()()")


def escape_text(text: str) -> str:
    """Return `text` on one line, without the characters that start a link or a heading."""
    return " ".join(text.translate(_BRACKET_REPLACEMENTS).split()).lstrip("# ")


def strip_references(text: str) -> str:
    """Replace each figure and source link with the text that it shows."""
    return REFERENCE_PATTERN.sub(r"\g<text>", text)


def join_sentences(*sentences: str | None) -> str:
    return " ".join(sentence for sentence in sentences if sentence)


def join_paragraphs(*paragraphs: str | None) -> str:
    return PARAGRAPH_SEPARATOR.join(paragraph for paragraph in paragraphs if paragraph)


def split_paragraphs(body: str) -> list[str]:
    return body.split(PARAGRAPH_SEPARATOR)


def count_words(text: str) -> int:
    return len(strip_references(text).split())
