"""NewsGateway with invented headlines from an invented outlet."""

from datetime import date, timedelta

from django.utils import timezone

from dev.markets.price_model import compute_random_fraction
from portfolio_brief.core.choices import Language
from portfolio_brief.markets import calendar
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import HeadlineData

OUTLETS = {Language.ENGLISH: "Sample Wire", Language.KOREAN: "샘플 와이어"}
PERIOD = timedelta(days=9)
DAILY_HEADLINE_PROBABILITY = 0.7

# Each story has an English and a Korean title. None implies a direction, so all fit any move.
STORIES: dict[str, list[tuple[str, str]]] = {
    InstrumentKind.STOCK: [
        ("{name} outlines its product plans for the year", "{name}, 올해 사업 계획 공개"),
        ("{name} names a new head of operations", "{name}, 운영 총괄 새로 선임"),
        ("{name} signs a multiyear supply agreement", "{name}, 장기 공급 계약 체결"),
        ("{name} sets a date for quarterly results", "{name}, 분기 실적 발표 일정 확정"),
        ("{name} reviews spending on new facilities", "{name}, 신규 설비 투자 검토"),
        ("{name} briefs investors on overseas demand", "{name}, 해외 수요 전망 설명회 열어"),
        ("Regulators seek details on {name} partnership", "{name} 제휴에 당국 자료 요청"),
    ],
    InstrumentKind.ETF: [
        ("{name} completes its scheduled rebalancing", "{name}, 정기 종목 변경 마쳐"),
        ("Trading in {name} runs above its average", "{name} 거래량 평균 웃돌아"),
        ("{name} publishes its distribution schedule", "{name}, 분배금 지급 일정 공지"),
    ],
    InstrumentKind.CRYPTO: [
        ("{name} developers schedule a blockchain update", "{name} 개발진, 블록체인 업데이트 예고"),
        (
            "{name} volume shifts to Asian crypto exchanges",
            "{name} 거래, 아시아 가상자산 거래소로 이동",
        ),
        ("Lawmakers debate crypto rules covering {name}", "{name} 등 가상자산 규제안 논의"),
        ("A crypto custodian adds support for {name}", "가상자산 수탁사, {name} 지원 시작"),
    ],
}


class InventedNewsGateway:
    def __init__(self, *, is_interactive: bool) -> None:
        self._now = timezone.now()

    def fetch_headlines(self, instrument: Instrument) -> list[HeadlineData]:
        today = calendar.get_local_date(instrument.market, self._now)
        return [
            headline
            for day in calendar.iterate_days(today - PERIOD, today)
            for headline in _invent_headlines(instrument, day)
            if headline.published_at <= self._now
        ]


def _invent_headlines(instrument: Instrument, day: date) -> list[HeadlineData]:
    session = calendar.get_session(instrument.market, day)
    stories = STORIES.get(instrument.kind)
    fraction = compute_random_fraction(f"news:{instrument.symbol}:{day}")
    if session is None or stories is None or fraction >= DAILY_HEADLINE_PROBABILITY:
        return []
    offset = int(compute_random_fraction(f"story:{instrument.symbol}") * len(stories))
    story = stories[(day.toordinal() + offset) % len(stories)]
    return [
        HeadlineData(
            title=template.format(name=instrument.get_name(language)),
            source=outlet,
            published_at=session.opens_at + timedelta(minutes=int(fraction * 180) - 60),
            url=f"https://example.com/{language}/news/{instrument.pk}/{day}",
            language=language,
        )
        for (language, outlet), template in zip(OUTLETS.items(), story, strict=True)
    ]
