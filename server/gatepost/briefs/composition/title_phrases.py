"""Fits an item's title into the middle of a sentence."""

from itertools import takewhile

from gatepost.briefs.wording import lowercase_first

# Any other first word may be a name, and keeps its capital.
COMMON_WORDS_TEXT = """
    after-school art assembly athletics autumn bake ballet band basketball beach bike birthday book
    breakfast cake camp carol chess choir cinema class coding coffee concert cooking cricket dance
    disco drama family farm field film flu football forest gala guitar gymnastics harvest hockey
    homework judo karate library lunch math maths movie museum music nativity nature netball
    non-uniform open orchestra outdoor pantomime parent parents phonics photo piano picture quiz
    reading residential rugby school science soccer spelling sports spring summer swim swimming
    talent tennis theatre trip violin visit winter woodland zoo
"""
COMMON_WORDS = frozenset(COMMON_WORDS_TEXT.split())
COUNT_NOUNS_TEXT = """
    assembly carnival ceremony competition concert disco exam excursion fair fayre festival fete
    gala game match meeting pantomime parade party performance picnic play production quiz rehearsal
    residential sale service show test tournament trip visit walk workshop
"""
COUNT_NOUNS = frozenset(COUNT_NOUNS_TEXT.split())

PREPOSITIONS = frozenset({"to", "at", "for", "in", "with", "against", "v", "vs"})
DETERMINERS = frozenset({"the", "a", "an", "our", "your", "no"})


def embed_title(title: str) -> str:
    """Return "swimming", "the woodland walk", "the Legoland trip" or "Noah's party"."""
    noun_phrase = " ".join(takewhile(lambda word: word not in PREPOSITIONS, title.split()))
    words = noun_phrase.lower().split(" ")
    if words[0].rstrip("'’") in COMMON_WORDS and noun_phrase[1:].islower():
        title = lowercase_first(title)
    is_possessive = "'" in noun_phrase or "’" in noun_phrase
    takes_article = words[-1] in COUNT_NOUNS and DETERMINERS.isdisjoint(words) and not is_possessive
    return f"the {title}" if takes_article else title
