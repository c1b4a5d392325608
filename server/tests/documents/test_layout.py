import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from gatepost.documents.layout.geometry import Word, create_text_box
from gatepost.documents.layout.page import arrange_page


def create_word(text, left, baseline):
    return Word(text, create_text_box(left, left + 50, baseline, 20), 20)


def create_blank_page():
    return np.full((600, 600), 255, np.uint8)


@given(st.sets(st.tuples(st.integers(0, 8), st.integers(2, 30)), max_size=60))
def test_every_word_appears_once_in_any_arrangement(positions):
    words = [create_word(f"W{x}x{y}", 56 * x, 12 * y) for x, y in positions]
    text = " ".join(block.text for block in arrange_page(words, create_blank_page()))

    assert sorted(text.split()) == sorted(word.text for word in words)


def test_banner_that_touches_the_sheet_edge_precedes_the_body():
    page = np.zeros_like(create_blank_page())
    page[20:580, 20:580] = 255
    page[20:140, 60:580] = 120
    baselines = {"Oak": 60, "News": 110, "Summer": 300, "Fair": 350}
    words = [create_word(text, 100, baseline) for text, baseline in baselines.items()]

    assert [block.text for block in arrange_page(words, page)] == list(baselines)
