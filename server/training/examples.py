"""Runs the extractor on a case and records each decision with the options that were right."""

from collections.abc import Sequence
from typing import NamedTuple

from benchmarks.extraction_cases import Record, create_requests
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.extractor.scoring import Choice, Decision, Option, Scorer, ValueT, Weights
from training.grading import GRADERS
from training.labels import CaseLabels


class Example(NamedTuple):
    decision: Decision
    # The value of each option is whether it was right.
    options: list[Option[bool]]


class RecordingScorer(Scorer):
    def __init__(self, weights: Weights, labels: CaseLabels) -> None:
        super().__init__(weights)
        self._labels = labels
        self.examples: list[Example] = []

    def rank_options(
        self, decision: Decision, subject: object, options: Sequence[Option[ValueT]]
    ) -> list[Choice[ValueT]]:
        grades = GRADERS[decision](self._labels, subject, [option.value for option in options])
        if any(grades) and not all(grades):
            graded_options = [
                Option(bool(grade), list(option.features), option.kind)
                for grade, option in zip(grades, options, strict=True)
            ]
            self.examples.append(Example(decision, graded_options))
        return super().rank_options(decision, subject, options)


def collect_examples(weights: Weights, case: Record) -> list[Example]:
    examples: list[Example] = []
    for source_index, request in enumerate(create_requests(case)):
        scorer = RecordingScorer(weights, CaseLabels(case, source_index))
        GrammarExtractor(scorer).extract_items(request)
        examples += scorer.examples
    return examples
