from hypothesis import given
from hypothesis import strategies as st

from gatepost.extractor.schema import MAX_TITLE_LENGTH
from gatepost.items.drafts import create_draft
from tests.factories import NOW


@given(st.lists(st.text(max_size=8) | st.sampled_from(["by", "31 Feb", "£9", "9-10", "Fri"])))
def test_any_excerpt_gives_a_draft(words):
    draft = create_draft(" ".join(words), NOW.replace(tzinfo=None), "Europe/London")

    assert len(draft.title) <= MAX_TITLE_LENGTH
