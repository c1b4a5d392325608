"""Rewrite the extractor's weights from the development set and the rounds.

A decision's examples depend on the decisions before it, so each pass collects its examples with
the weights of the previous pass. The first pass uses the current weights.
"""

import argparse
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from itertools import chain
from typing import get_args

from benchmarks.extraction_cases import Record, read_study_cases
from gatepost.extractor.scoring import WEIGHTS_DIRECTORY, Decision, Weights, load_weights
from training.examples import collect_examples
from training.fitting import fit_weights

CHUNK_SIZE = 250


def run_pass(cases: list[Record], weights: Weights) -> Weights:
    with ProcessPoolExecutor() as pool:
        example_lists = pool.map(partial(collect_examples, weights), cases, chunksize=CHUNK_SIZE)
        examples = list(chain.from_iterable(example_lists))
    return {
        decision: fit_weights([example for example in examples if example.decision == decision])
        for decision in get_args(Decision)
    }


def write_weights(weights: Weights) -> None:
    for decision, tables in weights.items():
        rows = [
            f"{kind}\t{feature}\t{weight}\n"
            for kind, table in tables.items()
            for feature, weight in table.items()
        ]
        (WEIGHTS_DIRECTORY / f"{decision}.tsv").write_text("".join(rows), encoding="utf-8")
        print(f"decision={decision} weight_count={len(rows)}")


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run train --", description=__doc__)
    parser.add_argument("--pass-count", type=int, default=1)
    pass_count = parser.parse_args().pass_count
    cases, weights = read_study_cases(), load_weights()
    for _ in range(pass_count):
        weights = run_pass(cases, weights)
    write_weights(weights)


if __name__ == "__main__":
    main()
