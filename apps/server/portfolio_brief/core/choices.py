"""Enumerations that several apps share."""

from django.db import models


class Market(models.TextChoices):
    US = "US"
    KOSPI = "KOSPI"
    KOSDAQ = "KOSDAQ"
    CRYPTO = "CRYPTO"
    CASH = "CASH"


class AssetClass(models.TextChoices):
    US_EQUITY = "us_equity"
    KR_EQUITY = "kr_equity"
    CRYPTO = "crypto"
    CASH = "cash"


class Currency(models.TextChoices):
    USD = "USD"
    KRW = "KRW"


class Language(models.TextChoices):
    ENGLISH = "en"
    KOREAN = "ko"


class BriefType(models.TextChoices):
    US_PRE = "us_pre"
    US_MID = "us_mid"
    US_CLOSE = "us_close"
    KR_OPEN = "kr_open"
    KR_CLOSE = "kr_close"
    WEEKEND = "weekend"
    FIRST = "first"
