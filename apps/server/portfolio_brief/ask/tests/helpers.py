import json
from pathlib import Path

from portfolio_brief.ask.services import generate_answer
from portfolio_brief.generation.markup import strip_references


def get_answer_text(user, question):
    return strip_references(generate_answer(user, question).body)


def read_labelled_questions():
    """Model-labelled questions from a holder of AAPL, NVDA, VOO, 005930, 247540, BTC and cash."""
    paths = sorted((Path(__file__).parent / "data").glob("*.jsonl"))
    lines = [line for path in paths for line in path.read_text(encoding="utf-8").splitlines()]
    return [json.loads(line) for line in lines]
