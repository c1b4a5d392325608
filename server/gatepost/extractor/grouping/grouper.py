"""Runs the grouping steps in order."""

from gatepost.extractor.grouping.anchors import create_event_drafts
from gatepost.extractor.grouping.attachment import attach_statements
from gatepost.extractor.grouping.diaries import propagate_diary_dates
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.grouping.sittings import join_consecutive_dates, split_by_audience
from gatepost.extractor.roles.model import Statement


def group_statements(statements: list[Statement]) -> tuple[list[Draft], Outline]:
    propagate_diary_dates(statements)
    outline = Outline(statements)
    drafts = attach_statements(create_event_drafts(outline), outline)
    drafts = join_consecutive_dates(drafts)
    return [sitting for draft in drafts for sitting in split_by_audience(draft)], outline
