"""The readers that the sample briefs are written for, one per language."""

from dataclasses import dataclass

from portfolio_brief.core.choices import Currency, Language


@dataclass(frozen=True, slots=True)
class SampleProfile:
    language: str
    display_currency: str
    time_zone: str


SAMPLE_PROFILES: dict[str, SampleProfile] = {
    Language.ENGLISH: SampleProfile(Language.ENGLISH, Currency.USD, "America/New_York"),
    Language.KOREAN: SampleProfile(Language.KOREAN, Currency.KRW, "Asia/Seoul"),
}
