"""Fits the weights of one decision: softmax regression with an L2 penalty."""

from collections import Counter, defaultdict
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.sparse import csr_array

from gatepost.extractor.scoring import POINTS_PER_LOGIT
from training.examples import Example

Vector = NDArray[np.float64]

# A feature that occurs in fewer examples gets no weight, so no weight exists for one message.
MIN_EXAMPLE_COUNT = 3
MIN_POINTS = 3
# Chosen on held-out rounds.
L2_PENALTY = 3.5
MAX_ITERATION_COUNT = 100


def fit_weights(examples: Sequence[Example]) -> dict[str, dict[str, int]]:
    """Return the weights, by kind and feature, that make the right options likeliest."""
    example_counts = Counter(
        key
        for example in examples
        for key in {(option.kind, name) for option in example.options for name in option.features}
    )
    keys = sorted(key for key, count in example_counts.items() if count >= MIN_EXAMPLE_COUNT)
    weights: dict[str, dict[str, int]] = defaultdict(dict)
    if not keys:
        return weights
    logits = _minimize_loss(_create_matrix(examples, keys), examples)
    for (kind, feature), logit in zip(keys, logits, strict=True):
        if abs(points := round(logit * POINTS_PER_LOGIT)) >= MIN_POINTS:
            weights[kind][feature] = points
    return weights


def _create_matrix(examples: Sequence[Example], keys: list[tuple[str, str]]) -> csr_array:
    """Return one row per option and one column per key."""
    columns: dict[str, dict[str, int]] = defaultdict(dict)
    for column, (kind, feature) in enumerate(keys):
        columns[kind][feature] = column
    column_indexes: list[int] = []
    row_offsets = [0]
    for example in examples:
        for option in example.options:
            table = columns[option.kind]
            column_indexes += [table[feature] for feature in option.features if feature in table]
            row_offsets.append(len(column_indexes))
    matrix = csr_array(
        (np.ones(len(column_indexes)), column_indexes, row_offsets),
        shape=(len(row_offsets) - 1, len(keys)),
    )
    # Features come partly from sets, whose order varies between runs.
    matrix.sum_duplicates()
    return matrix


def _minimize_loss(matrix: csr_array, examples: Sequence[Example]) -> Vector:
    is_correct = np.array([option.value for example in examples for option in example.options])
    example_indexes = np.repeat(range(len(examples)), [len(e.options) for e in examples])

    def compute_loss_and_gradient(logits: Vector) -> tuple[float, Vector]:
        odds = np.exp(np.clip(matrix @ logits, -100, 100))
        totals = np.bincount(example_indexes, odds)
        correct_totals = np.bincount(example_indexes, odds * is_correct)
        loss = np.log(totals / correct_totals).sum() + L2_PENALTY / 2 * logits @ logits
        residuals = (
            odds / totals[example_indexes] - odds * is_correct / correct_totals[example_indexes]
        )
        return float(loss), matrix.T @ residuals + L2_PENALTY * logits

    result = minimize(
        compute_loss_and_gradient,
        np.zeros(matrix.shape[1]),
        jac=True,
        method="L-BFGS-B",
        options={"maxiter": MAX_ITERATION_COUNT, "ftol": 1e-5},
    )
    return np.asarray(result.x)
