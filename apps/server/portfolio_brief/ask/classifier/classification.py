from collections.abc import Iterable
from dataclasses import dataclass

from portfolio_brief.ask.classifier.cues import Cue, find_cues, remove_cue
from portfolio_brief.ask.classifier.intents import Intent, select_intent
from portfolio_brief.ask.classifier.mentions import HELD_PLACEHOLDER, find_mentions
from portfolio_brief.ask.classifier.names import KnownInstrument
from portfolio_brief.ask.classifier.normalization import clean_text, correct_spelling
from portfolio_brief.markets.models import Instrument


@dataclass(frozen=True)
class Classification:
    intent: Intent
    # The symbols of the held instruments that the question names, in order.
    symbols: list[str]
    # Those instruments: the question's subject, or what it excludes, as in "without Bitcoin".
    instruments: list[Instrument]
    excluded_instruments: list[Instrument]
    # Recognized instruments that the question names and the user does not hold.
    other_instruments: list[KnownInstrument]
    # The question in lower case, with corrected spelling and placeholders for instrument names.
    normalized_text: str
    # True for a question about investments that matches no intent. Requests for advice are phrased
    # in more ways than requests for facts, so its intent is `recommendation`, and it is refused.
    is_unmatched: bool


def classify_question(question: str, instruments: Iterable[Instrument]) -> Classification:
    """Classify `question` for a holder of `instruments`, without querying the database."""
    mentions = find_mentions(clean_text(question), instruments)
    text = correct_spelling(mentions.masked_text)
    cues = find_cues(text)
    if mentions.held and not remove_cue(text, Cue.FILLER).replace(HELD_PLACEHOLDER, "").strip():
        cues.add(Cue.POSITION)
    names_held = HELD_PLACEHOLDER in remove_cue(text, Cue.EXCLUSION)
    if mentions.held and not names_held:
        cues.add(Cue.PORTFOLIO)
    intent = select_intent(cues, names_held=names_held, names_other=bool(mentions.others))
    held = [] if intent is Intent.OUT_OF_SCOPE else mentions.held
    return Classification(
        intent=intent or Intent.RECOMMENDATION,
        symbols=[instrument.symbol for instrument in held],
        instruments=held if names_held else [],
        excluded_instruments=[] if names_held else held,
        other_instruments=mentions.others,
        normalized_text=text,
        is_unmatched=intent is None,
    )
