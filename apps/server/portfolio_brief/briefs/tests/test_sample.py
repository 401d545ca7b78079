from datetime import UTC, date, datetime

from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.sample import create_sample_briefs


def test_sample_is_written_when_both_exchanges_have_been_closed_for_three_days(db, clock):
    """Seollal and Presidents' Day both follow the weekend of 2026-02-14."""
    clock.move_to(datetime(2026, 2, 17, 3, tzinfo=UTC))

    create_sample_briefs()

    brief = Brief.objects.get(language="ko")
    assert (brief.type, brief.slot_date, brief.status) == ("weekend", date(2026, 2, 14), "ready")
