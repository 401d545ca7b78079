"""Checks on generated text. `contains_advice` and `has_date_violation` need no database."""

from portfolio_brief.generation.guards.advice import contains_advice
from portfolio_brief.generation.guards.dates import has_date_violation

__all__ = ["contains_advice", "has_date_violation"]
