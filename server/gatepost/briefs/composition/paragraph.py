"""Joins the topics into one paragraph. A long one is reworded, never cut."""

from collections.abc import Callable, Mapping, Sequence

from gatepost.briefs.composition.outline import Outline
from gatepost.briefs.composition.sentences import (
    list_bring_wordings,
    list_change_wordings,
    list_closure_wordings,
    list_day_wordings,
    list_due_wordings,
    list_empty_day_wordings,
    list_new_item_wordings,
    list_news_wordings,
    list_review_wordings,
)
from gatepost.briefs.wording import capitalize_first

Topic = Callable[[Outline], list[str]]

TODAY_TOPICS = (
    list_empty_day_wordings,
    list_closure_wordings,
    list_change_wordings,
    list_day_wordings,
    list_bring_wordings,
    list_due_wordings,
    list_review_wordings,
)
BRIEF_TOPICS = (*TODAY_TOPICS, list_new_item_wordings, list_news_wordings)
# Each entry replaces the topic's wording with its next shorter one.
SHORTENING_ORDER: tuple[Topic, ...] = (
    list_news_wordings,
    list_new_item_wordings,
    list_new_item_wordings,
    list_bring_wordings,
    list_due_wordings,
    list_review_wordings,
    list_due_wordings,
    list_day_wordings,
    list_day_wordings,
    list_day_wordings,
    list_change_wordings,
    list_review_wordings,
    list_change_wordings,
    list_change_wordings,
    list_closure_wordings,
)


def list_wordings(outline: Outline, topics: Sequence[Topic]) -> dict[Topic, list[str]]:
    """Return the wordings of each of `topics` that is not empty."""
    return {topic: wordings for topic in topics if (wordings := topic(outline))}


def compose_paragraph(wordings: Mapping[Topic, list[str]], max_length: int) -> str:
    indexes = dict.fromkeys(wordings, 0)

    def select_wordings() -> list[str]:
        return [wordings[topic][index] for topic, index in indexes.items()]

    def exceeds_max_length() -> bool:
        return len(" ".join(select_wordings())) > max_length

    shortened_topics = []
    for topic in SHORTENING_ORDER:
        has_shorter_wording = topic in wordings and indexes[topic] + 1 < len(wordings[topic])
        if has_shorter_wording and exceeds_max_length():
            indexes[topic] += 1
            shortened_topics.append(topic)
    # The last step may have freed enough length to undo earlier ones.
    for topic in reversed(shortened_topics):
        indexes[topic] -= 1
        if exceeds_max_length():
            indexes[topic] += 1
    return " ".join(map(capitalize_first, select_wordings()))
