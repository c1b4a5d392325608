import pytest

from gatepost.extractor.scoring import Option, Scorer
from training.examples import Example
from training.fitting import MIN_EXAMPLE_COUNT, fit_weights


def create_examples(count):
    return [Example("cost", [Option(True, ["fee"]), Option(False, ["raised"])])] * count


def test_option_with_the_highest_sum_of_weights_is_first():
    scorer = Scorer({"cost": {"candidate": {"fee": 100, "raised": -100}}})
    options = [Option("£800", ["raised"]), Option("£8", ["fee", "unknown"])]

    choices = scorer.rank_options("cost", None, options)

    assert [value for value, _ in choices] == ["£8", "£800"]


def test_unknown_features_give_even_odds():
    scorer = Scorer({"anchor": {}})

    assert scorer.estimate_probability("anchor", None, ["unknown"]) == pytest.approx(0.5)


def test_fitted_weights_favour_the_right_option():
    weights = fit_weights(create_examples(MIN_EXAMPLE_COUNT))["candidate"]

    assert weights["fee"] > 0 > weights["raised"]


def test_rare_feature_gets_no_weight():
    assert fit_weights(create_examples(MIN_EXAMPLE_COUNT - 1)) == {}
