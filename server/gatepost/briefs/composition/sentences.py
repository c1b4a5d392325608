"""The sentences of each topic. Each function returns its wordings from longest to shortest.

The shortest wording holds no title or name, so its length is bounded. An empty topic has none.
"""

from collections import defaultdict
from collections.abc import Iterable

from gatepost.briefs.composition.changes import describe_changes, summarize_changes
from gatepost.briefs.composition.item_phrases import (
    append_time,
    describe_uncertainty,
    format_title_with_dates,
)
from gatepost.briefs.composition.outline import ChildDay, Outline, get_confirmed_child_ids
from gatepost.briefs.composition.statements import (
    describe_closure,
    describe_due_date,
    describe_unresolved_sources,
)
from gatepost.briefs.composition.task_groups import TaskGroup
from gatepost.briefs.composition.title_phrases import embed_title
from gatepost.briefs.wording import (
    capitalize_first,
    format_count,
    format_day,
    format_day_adverb,
    format_number,
    join_first_words,
    join_words,
    lowercase_first,
)

# More items or task groups than this are only summarised.
MAX_DESCRIBED_COUNT = 10


def list_empty_day_wordings(outline: Outline) -> list[str]:
    if not outline.is_day_empty:
        return []
    statement = f"Nothing needs you {format_day(outline.agenda.date, outline.today)}"
    is_uncertain = outline.unresolved_source_count or outline.uncertain_items
    return [f"{statement}, as far as we can tell." if is_uncertain else f"{statement}."]


def list_closure_wordings(outline: Outline) -> list[str]:
    if not outline.closures:
        return []
    day = format_day(outline.agenda.date, outline.today)
    return [
        _join_sentences(describe_closure(outline, item) for item in outline.closures),
        f"{format_count(len(outline.closures), 'school closure')} {day}.",
    ]


def list_change_wordings(outline: Outline) -> list[str]:
    items = outline.changed_items
    if not items:
        return []
    summaries = [summarize_changes(item) for item in items]
    count = format_count(len(items), "change")
    return [
        _join_sentences(
            outline.append_children(statement, get_confirmed_child_ids(item))
            for item in items
            for statement in describe_changes(item, outline.today)
        ),
        f"{join_words(summaries)}.",
        f"{count}: {join_first_words(summaries, 2)}.",
        f"{count} to read.",
    ]


def list_day_wordings(outline: Outline) -> list[str]:
    """Each child's items, with what to bring to them."""
    if not outline.child_days:
        return []
    day = format_day(outline.agenda.date, outline.today)
    titles = [item.title for child_day in outline.child_days for item in child_day.items]
    title_list = f"{day}: {join_first_words(titles, 3)}"
    bring_sentences = [
        outline.append_children(join_words(child_day.bring_actions), child_day.child_ids)
        for child_day in outline.child_days
        if child_day.bring_actions
    ]
    action_count = sum(len(child_day.bring_actions) for child_day in outline.child_days)
    bring_summary = [f"{format_count(action_count, 'thing')} to bring"] if action_count else []
    summaries = [
        _join_sentences([title_list, *bring_sentences]),
        _join_sentences([title_list, *bring_summary]),
        _join_sentences([f"{format_count(len(titles), 'thing')} on {day}", *bring_summary]),
    ]
    if len(titles) > MAX_DESCRIBED_COUNT:
        return summaries
    return [_describe_day(outline, day), *summaries]


def list_bring_wordings(outline: Outline) -> list[str]:
    """What to bring to items that `list_day_wordings` does not cover."""
    groups = outline.other_bring_groups
    if not groups:
        return []
    sentences = [
        (f"{format_day_adverb(group.due_date, outline.today)}, " if group.due_date else "")
        + _describe_task_group(outline, group)
        for group in groups
    ]
    count = format_count(_count_actions(groups), "thing")
    return [_join_sentences(sentences), f"{count} to get ready."]


def list_due_wordings(outline: Outline) -> list[str]:
    groups = outline.due_groups
    if not groups:
        return []
    groups_by_label: dict[str, list[TaskGroup]] = defaultdict(list)
    for group in groups:
        groups_by_label[describe_due_date(outline, group)].append(group)

    def describe_label(label: str) -> str:
        tasks = "; ".join(_describe_task_group(outline, group) for group in groups_by_label[label])
        return f"{label}: {tasks}"

    first_label, first_groups = next(iter(groups_by_label.items()))
    first_count = _count_actions(first_groups)
    other_count = _count_actions(groups) - first_count
    first_summary = f"{format_count(first_count, 'task')} {lowercase_first(first_label)}"
    remainder = [f"{format_number(other_count)} more to do"] if other_count else []
    wordings = []
    if len(groups) <= MAX_DESCRIBED_COUNT:
        wordings.append(_join_sentences(map(describe_label, groups_by_label)))
    if len(first_groups) <= MAX_DESCRIBED_COUNT:
        wordings.append(_join_sentences([describe_label(first_label), *remainder]))
    return [*wordings, f"{join_words([first_summary, *remainder])}."]


def list_review_wordings(outline: Outline) -> list[str]:
    items = outline.uncertain_items
    source_count = outline.unresolved_source_count
    if not items and not source_count:
        return []
    names_by_uncertainty: dict[str, list[str]] = defaultdict(list)
    for item in items:
        name = append_time(format_title_with_dates(item, outline.today), item)
        names_by_uncertainty[describe_uncertainty(item)].append(name)
    sentences = [f"{label}: {join_words(names)}" for label, names in names_by_uncertainty.items()]
    titles = [embed_title(item.title) for item in items]
    item_counts = [format_count(len(items), "item")] if items else []
    source_counts = [format_count(source_count, "message")] if source_count else []
    if source_count:
        sentences.append(describe_unresolved_sources(source_count))
    return [
        _join_sentences(sentences),
        f"Check {join_words(titles + source_counts)}.",
        f"Check {join_words(item_counts + source_counts)}.",
    ]


def list_new_item_wordings(outline: Outline) -> list[str]:
    items = outline.new_items
    if not items:
        return []
    names = [
        outline.append_children(
            append_time(format_title_with_dates(item, outline.today), item), item.child_ids
        )
        for item in items
    ]
    return [
        f"New: {'; '.join(names)}.",
        f"New: {join_first_words([item.title for item in items], 3)}.",
        f"{format_count(len(items), 'new item')}.",
    ]


def list_news_wordings(outline: Outline) -> list[str]:
    headlines = [headline.text for headline in outline.agenda.news]
    if not headlines:
        return []
    return [
        _join_sentences([f"Also from school: {'; '.join(headlines)}"]),
        f"{format_count(len(headlines), 'note')} from school.",
    ]


def _join_sentences(sentences: Iterable[str]) -> str:
    return " ".join(
        capitalize_first(sentence) + ("" if sentence.endswith((".", "!", "?")) else ".")
        for sentence in sentences
    )


def _describe_day(outline: Outline, day: str) -> str:
    sentences = [_describe_child_day(outline, child_day) for child_day in outline.child_days]
    # The day is implied only in a morning text that has mentioned no other date.
    if outline.agenda.date != outline.today or outline.changed_items or not outline.is_whole_day:
        sentences[0] = f"{day}, {sentences[0]}"
    return _join_sentences(sentences)


def _describe_child_day(outline: Outline, child_day: ChildDay) -> str:
    items = _describe_day_items(child_day)
    if not child_day.children:
        return f"there is {items}"
    names = outline.format_child_names(child_day.child_ids)
    is_singular = len(child_day.children) == 1 or names == "everyone"
    return f"{names} {'has' if is_singular else 'have'} {items}"


def _describe_day_items(child_day: ChildDay) -> str:
    """What to bring follows the item that it is for."""
    phrases = []
    for item, actions in zip(child_day.items, child_day.bring_action_lists, strict=True):
        phrase = append_time(embed_title(item.title), item)
        if request := join_words(actions):
            phrase += f": {request}" if len(child_day.items) == 1 else f" ({request})"
        phrases.append(phrase)
    return join_words(phrases)


def _describe_task_group(outline: Outline, group: TaskGroup) -> str:
    return outline.append_children(group.describe_actions_with_item(), group.child_ids)


def _count_actions(groups: Iterable[TaskGroup]) -> int:
    return sum(len(group.actions) for group in groups)
