"""Runs the grouping steps in order."""

from gatepost.extractor.grouping.anchors import create_event_drafts
from gatepost.extractor.grouping.attachment import attach_statements
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.grouping.sittings import join_consecutive_dates, split_by_audience
from gatepost.extractor.scoring import Scorer


def group_statements(outline: Outline, scorer: Scorer) -> list[Draft]:
    drafts = attach_statements(create_event_drafts(outline, scorer), outline, scorer)
    return [
        sitting for draft in join_consecutive_dates(drafts) for sitting in split_by_audience(draft)
    ]
