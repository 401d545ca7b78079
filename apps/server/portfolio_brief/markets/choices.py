from django.db import models

from portfolio_brief.core.choices import Market

KOREAN_MARKETS: tuple[str, ...] = (Market.KOSPI, Market.KOSDAQ)


class InstrumentKind(models.TextChoices):
    STOCK = "stock"
    ETF = "etf"
    CRYPTO = "crypto"
    CASH = "cash"
    INDEX = "index"


class Sector(models.TextChoices):
    TECHNOLOGY = "technology"
    COMMUNICATION = "communication"
    CONSUMER_DISCRETIONARY = "consumer_discretionary"
    CONSUMER_STAPLES = "consumer_staples"
    ENERGY = "energy"
    FINANCIALS = "financials"
    HEALTH_CARE = "health_care"
    INDUSTRIALS = "industrials"
    MATERIALS = "materials"
    REAL_ESTATE = "real_estate"
    UTILITIES = "utilities"


class HistoryRange(models.TextChoices):
    ONE_WEEK = "1W"
    ONE_MONTH = "1M"
    THREE_MONTHS = "3M"
    ONE_YEAR = "1Y"
