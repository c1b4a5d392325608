"""Splits the tokens of one line into sentences."""

from collections.abc import Iterator, Sequence

from gatepost.extractor.spans.compounds import create_text
from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import load_words

# Bounds the work per sentence, which keeps the total time linear in text without punctuation.
MAX_SENTENCE_LENGTH = 200
_MAX_SALUTATION_LENGTH = 9
_TERMINATORS = frozenset((".", "!", "?", "<emoji>"))
_GREETINGS = ("dear", "hi", "hello", "hiya", "hey")
# "This term" continues the sentence in "P.E. this term".
_PERIODS = frozenset(("week", "term", "half"))
_ABBREVIATIONS = load_words("abbreviations", "layout")
_SENTENCE_STARTERS = load_words("sentence_starters", "layout")
_OPEN_ENDINGS = load_words("open_line_endings", "layout")


def split_sentences(line_text: str, tokens: Sequence[Token]) -> Iterator[tuple[TokenSequence, str]]:
    """Yield each sentence without its final punctuation, and that punctuation mark."""
    sentence: list[Token] = []
    for index, token in enumerate(tokens):
        word = token.word
        # "Dear Parents," stands apart from the text around it when the line breaks were lost.
        if sentence and (word == "dear" or len(sentence) >= MAX_SENTENCE_LENGTH):
            yield create_text(line_text, sentence), ""
            sentence = []
        if word not in _TERMINATORS:
            if sentence or word not in (":", ",", ")", '"'):
                sentence.append(token)
            if word == "," and _is_salutation(sentence):
                yield create_text(line_text, sentence), ""
                sentence = []
        elif ".." in line_text[max(0, token.start_offset - 1) : token.end_offset + 1]:
            # An ellipsis or a row of leader dots separates like a dash.
            if sentence and sentence[-1].word != "-":
                sentence.append(Token("-", token.start_offset, token.end_offset))
        elif sentence and _is_boundary(line_text, tokens, index):
            yield create_text(line_text, sentence), word
            sentence = []
    if sentence:
        yield create_text(line_text, sentence), ""


def _is_salutation(sentence: list[Token]) -> bool:
    return 0 < len(sentence) <= _MAX_SALUTATION_LENGTH and sentence[0].word in _GREETINGS


def _is_boundary(line_text: str, tokens: Sequence[Token], index: int) -> bool:
    token, previous_token = tokens[index], tokens[index - 1]
    next_word = tokens[index + 1].word if index + 1 < len(tokens) else ""
    if token.word == "<emoji>":
        return previous_token.word not in _OPEN_ENDINGS and next_word not in ("is", "on", "and")
    if token.word != "." or not next_word:
        return True
    is_initial = len(previous_token.word) == 1 and previous_token.word.isalpha()
    ending = line_text[max(0, token.start_offset - 2) : token.start_offset].lower()
    if is_initial or previous_token.word in _ABBREVIATIONS or ending == ".m":
        following_words = [later.word for later in tokens[index + 2 : index + 3]]
        return next_word in _SENTENCE_STARTERS and _PERIODS.isdisjoint(following_words)
    return not (
        previous_token.word == "<date>" and next_word in ("at", "from", ",", "-", ")", "<time>")
    )
