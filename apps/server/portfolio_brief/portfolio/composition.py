"""What a portfolio is made of, with funds looked through, and what it leaves out."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.db import models

from portfolio_brief.core.choices import AssetClass
from portfolio_brief.markets.choices import InstrumentKind, Sector
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.selectors import get_fund_data
from portfolio_brief.markets.types import FundData
from portfolio_brief.portfolio.decimals import round_to_total
from portfolio_brief.portfolio.valuation import InstrumentValuation

# Sector weights that reach this sum cover the whole fund; the rest is the provider's rounding.
COMPLETE_FUND_COVERAGE = Decimal("0.98")


class NonSector(models.TextChoices):
    """The parts of the sector allocation that are no stock sector."""

    CRYPTO = "crypto"
    CASH = "cash"
    UNCLASSIFIED = "unclassified"


@dataclass(frozen=True, slots=True)
class Share:
    key: str
    weight_pct: Decimal
    # Whole percentages that add up to 100 within one allocation.
    rounded_pct: int


@dataclass(frozen=True, slots=True)
class Overlap:
    """A company that is held both directly and through `funds`."""

    company: Instrument
    funds: list[Instrument]
    total_weight_pct: Decimal


@dataclass(frozen=True, slots=True)
class Composition:
    """Each list is sorted largest first. An unpriced holding has no share, but is not missing."""

    asset_classes: list[Share]
    sectors: list[Share]
    currencies: list[Share]
    overlaps: list[Overlap]
    missing_asset_classes: list[str]
    missing_sectors: list[str]
    # True if some holding's sectors are unknown, so that `missing_sectors` may overstate.
    has_unclassified_holding: bool
    has_fund: bool


def analyze_composition(entries: Sequence[InstrumentValuation]) -> Composition:
    instruments = [entry.instrument for entry in entries]
    funds = get_fund_data([instrument.id for instrument in instruments])
    weights = {entry.instrument: entry.weight_pct for entry in entries if entry.weight_pct}
    sector_fractions = {
        instrument: _get_sector_fractions(instrument, funds.get(instrument.id))
        for instrument in instruments
    }
    held_classes = {instrument.asset_class for instrument in instruments}
    held_sectors = {sector for fractions in sector_fractions.values() for sector in fractions}
    asset_classes = _sum_shares((item.asset_class, weight) for item, weight in weights.items())
    sector_weights = [
        (sector, weight * fraction)
        for item, weight in weights.items()
        for sector, fraction in sector_fractions[item].items()
    ]
    return Composition(
        asset_classes=asset_classes,
        sectors=_sum_sector_shares(sector_weights, asset_classes),
        currencies=_sum_shares((item.currency, weight) for item, weight in weights.items()),
        overlaps=sorted(_find_overlaps(weights, funds), key=lambda item: -item.total_weight_pct),
        missing_asset_classes=[key for key in AssetClass.values if key not in held_classes],
        missing_sectors=[key for key in Sector.values if key not in held_sectors],
        has_unclassified_holding=NonSector.UNCLASSIFIED in held_sectors,
        has_fund=any(instrument.kind == InstrumentKind.ETF for instrument in instruments),
    )


def _get_sector_fractions(instrument: Instrument, fund: FundData | None) -> dict[str, Decimal]:
    """The instrument's sectors, with fractions that add up to 1."""
    if instrument.asset_class in (AssetClass.CRYPTO, AssetClass.CASH):
        return {NonSector(instrument.asset_class): Decimal(1)}
    known = {key: value for key, value in fund.sector_weights.items() if value > 0} if fund else {}
    if not known:
        return {instrument.sector or NonSector.UNCLASSIFIED: Decimal(1)}
    coverage = sum(known.values(), Decimal(0))
    if coverage >= COMPLETE_FUND_COVERAGE:
        return {sector: fraction / coverage for sector, fraction in known.items()}
    return {**known, NonSector.UNCLASSIFIED: 1 - coverage}


def _sum_sector_shares(
    sector_weights: Iterable[tuple[str, Decimal]], asset_classes: Sequence[Share]
) -> list[Share]:
    """Crypto and cash keep their asset class's rounding, so that both allocations agree."""
    shared = [share for share in asset_classes if share.key in NonSector.values]
    shared_keys = {share.key for share in shared}
    stock_shares = _sum_shares(
        ((key, weight) for key, weight in sector_weights if key not in shared_keys),
        total_pct=100 - sum(share.rounded_pct for share in shared),
    )
    return sorted([*stock_shares, *shared], key=lambda share: -share.weight_pct)


def _sum_shares(keyed_weights: Iterable[tuple[str, Decimal]], total_pct: int = 100) -> list[Share]:
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for key, weight_pct in keyed_weights:
        totals[str(key)] += weight_pct
    keys = sorted(totals, key=lambda key: (-totals[key], key))
    rounded_weights = round_to_total([totals[key] for key in keys], Decimal(total_pct), 0)
    return [
        Share(key, totals[key], int(rounded_weight))
        for key, rounded_weight in zip(keys, rounded_weights, strict=True)
    ]


def _find_overlaps(
    weights: Mapping[Instrument, Decimal], funds: Mapping[int, FundData]
) -> Iterator[Overlap]:
    indirect_weights: dict[int | None, dict[Instrument, Decimal]] = defaultdict(dict)
    for fund, fund_weight in weights.items():
        for position in funds[fund.id].holdings if fund.id in funds else ():
            indirect_weights[position.instrument_id][fund] = fund_weight * position.weight
    for company, direct_weight in weights.items():
        if weight_by_fund := indirect_weights.get(company.id):
            yield Overlap(
                company, list(weight_by_fund), direct_weight + sum(weight_by_fund.values())
            )
