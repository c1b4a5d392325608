"""Collects and ranks the candidate names of one clause."""

from typing import get_args

from msgspec.structs import replace

from gatepost.extractor.features import get_subclause
from gatepost.extractor.naming.event_nouns import add_opponent, find_action_names, find_event_names
from gatepost.extractor.naming.model import Name, NameKind, get_modifier_stems, get_stem
from gatepost.extractor.naming.structure import (
    find_activity_names,
    find_cell_names,
    find_frame_names,
)
from gatepost.extractor.segmentation.layout import get_label
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import LabelledPhrases, load_phrases, load_words

CLOSURE_TITLES = ("School closed", "No school")

_MAX_WHOLE_CELL_LENGTH = 6
_KINDS = get_args(NameKind)
_BACKGROUND_PREFIXES = load_phrases("events", "background_prefixes")
_CLOSURE_REASONS = load_words("closure_reasons", "events")
_FIXED_TITLES: dict[NameKind, LabelledPhrases] = {
    "calendar": LabelledPhrases("events", "calendar_events"),
    "implied": LabelledPhrases("events", "implied_events"),
}


def find_names(clause: Clause) -> list[Name]:
    """Return the names in `clause`, the most likely title first."""
    text = clause.text
    names = [*_find_fixed_names(text), *find_event_names(text)]
    if clause.kind != "heading":
        names += [name for name in find_frame_names(text) if not _find_overlap(name, names)]
        names += [name for name in find_activity_names(text) if not _find_overlap(name, names)]
    cells = _get_cells(clause)
    for cell_name in find_cell_names(cells) if cells else []:
        _add_cell_name(cell_name, names, text)
    names = _name_closure(names) + find_action_names(text)
    for name in names:
        if _BACKGROUND_PREFIXES.match_before(text, name.start) or _is_cause(text, name):
            name.is_background = True
    names.sort(key=_rank_name)
    return names


def _is_cause(text: TokenSequence, name: Name) -> bool:
    return get_subclause(text, name.start).startswith(("because", "since"))


def _rank_name(name: Name) -> tuple[bool, bool, int, bool]:
    return name.is_generic, name.is_background, _KINDS.index(name.kind), name.is_ambiguous


def _name_closure(names: list[Name]) -> list[Name]:
    """Combine a closure with its reason: "No school – Veterans Day"."""
    if len(names) < 2:
        return names
    closure = next((name for name in names if name.title in CLOSURE_TITLES), None)
    reason = next(
        (name for name in names if name.kind == "event" and name.head in _CLOSURE_REASONS), None
    )
    if closure is None or reason is None:
        return names
    title = f"{closure.title} – {reason.title}"
    modifiers = reason.modifiers | {closure.head}
    return [
        replace(
            reason,
            title=title,
            kind="calendar",
            modifiers=modifiers,
            start=closure.start,
            end=closure.end,
            is_ambiguous=False,
            is_generic=False,
        ),
        *(name for name in names if name not in (closure, reason)),
    ]


def _find_fixed_names(text: TokenSequence) -> list[Name]:
    names: list[Name] = []
    for kind, phrases in _FIXED_TITLES.items():
        for title, match in phrases.find_all(text):
            *modifiers, head = title.lower().split()
            name = Name(title, kind, *match, get_stem(head), get_modifier_stems(modifiers))
            names.append(add_opponent(text, name) if name.head == "match" else name)
    return names


def _get_cells(clause: Clause) -> TokenSequence | None:
    """Return the leading part of `clause` that is laid out as a title, not as a sentence."""
    text = clause.text
    is_row = clause.kind in ("fragment", "dateline") and {"<date>", "<weekly>"} & text.word_set
    if clause.kind == "heading" or is_row:
        return text
    if (
        clause.is_line_start
        and text.words[0] == "<date>"
        and text.get_word(1) in ("-", ":", "<cell>")
    ):
        ends = (index for index in range(3, len(text)) if text.words[index] in "-(,:<cell>")
        end = next(ends, len(text))
        return text.get_slice(0, end) if end <= _MAX_WHOLE_CELL_LENGTH + 2 else None
    return get_label(clause)


def _find_overlap(name: Name, names: list[Name]) -> Name | None:
    for other in names:
        if other.start < name.end and name.start < other.end and other.kind != "implied":
            return other
    return None


def _add_cell_name(cell_name: Name, names: list[Name], text: TokenSequence) -> None:
    """A short cell is a better title than the noun phrase inside it: "Come and Sing Day"."""
    overlap = _find_overlap(cell_name, names)
    if overlap is None:
        names.append(cell_name)
        return
    words = text.words[cell_name.start : cell_name.end]
    is_short = len(words) <= _MAX_WHOLE_CELL_LENGTH and {"at", "in", "on", "for"}.isdisjoint(words)
    if overlap.kind == "event" and is_short and overlap.head not in ("trip", "match"):
        names[names.index(overlap)] = replace(
            overlap,
            title=cell_name.title,
            modifiers=get_modifier_stems(words) - {overlap.head},
            is_generic=cell_name.is_generic,
        )
