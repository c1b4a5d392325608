"""Joins the topics into one paragraph. A long one is reworded, never cut."""

from collections.abc import Callable, Sequence

from gatepost.briefs.composition.outline import Outline
from gatepost.briefs.composition.sentences import (
    word_bring_tasks,
    word_changes,
    word_closures,
    word_day,
    word_doubts,
    word_due_tasks,
    word_new_items,
    word_news,
)
from gatepost.briefs.wording import format_day

Topic = Callable[[Outline], list[str]]

ROUTINE_TOPICS = (word_day, word_bring_tasks, word_due_tasks)
TODAY_TOPICS = (word_closures, word_changes, *ROUTINE_TOPICS, word_doubts)
BRIEF_TOPICS = (*TODAY_TOPICS, word_new_items, word_news)
# A lock screen shows only the first lines, so doubts come before the routine.
NOTIFICATION_TOPICS = (
    word_closures,
    word_changes,
    word_doubts,
    *ROUTINE_TOPICS,
    word_new_items,
    word_news,
)
# Each entry replaces the topic's wording with its next shorter one.
SHORTENING_ORDER: tuple[Topic, ...] = (
    word_news,
    word_new_items,
    word_new_items,
    word_bring_tasks,
    word_due_tasks,
    word_doubts,
    word_due_tasks,
    word_day,
    word_day,
    word_day,
    word_changes,
    word_doubts,
    word_changes,
    word_changes,
    word_closures,
)


def compose_paragraph(outline: Outline, topics: Sequence[Topic], max_length: int) -> str:
    wordings = {topic: topic_wordings for topic in topics if (topic_wordings := topic(outline))}
    opening = [_describe_empty_day(outline)] if outline.is_day_empty else []
    indexes = dict.fromkeys(wordings, 0)

    def join_wordings() -> str:
        return " ".join(opening + [wordings[topic][index] for topic, index in indexes.items()])

    shortened_topics = []
    for topic in SHORTENING_ORDER:
        if topic in wordings and len(join_wordings()) > max_length:
            indexes[topic] += 1
            shortened_topics.append(topic)
    # The last step may have freed enough length to undo earlier ones.
    for topic in reversed(shortened_topics):
        indexes[topic] -= 1
        if len(join_wordings()) > max_length:
            indexes[topic] += 1
    return join_wordings()


def _describe_empty_day(outline: Outline) -> str:
    agenda = outline.agenda
    statement = f"Nothing needs you {format_day(agenda.date, outline.today)}"
    has_doubt = agenda.unresolved_source_count or agenda.uncertain_items
    return f"{statement}, as far as we can tell." if has_doubt else f"{statement}."
