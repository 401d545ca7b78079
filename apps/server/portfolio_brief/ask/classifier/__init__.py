from portfolio_brief.ask.classifier.classification import Classification, classify_question
from portfolio_brief.ask.classifier.intents import Intent

__all__ = ["Classification", "Intent", "classify_question"]
