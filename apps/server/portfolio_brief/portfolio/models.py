import uuid

from django.conf import settings
from django.db import models

from portfolio_brief.core.choices import Currency
from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.decimals import PRICE_DECIMAL_PLACES, QUANTITY_DECIMAL_PLACES


class HoldingSource(models.TextChoices):
    MANUAL = "manual"
    BROKERAGE = "brokerage"


class Holding(models.Model):
    """A stored position. Read it through `selectors`, which apply the later splits."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="holdings")
    instrument = models.ForeignKey(Instrument, models.PROTECT, related_name="holdings")
    # Both columns are wider than the input limits, which a split or a conversion can exceed.
    quantity = models.DecimalField(max_digits=40, decimal_places=QUANTITY_DECIMAL_PLACES)
    cost_per_unit = models.DecimalField(
        max_digits=40, decimal_places=PRICE_DECIMAL_PLACES, null=True
    )
    cost_currency = models.CharField(max_length=3, choices=Currency)
    source = models.CharField(max_length=9, choices=HoldingSource, default=HoldingSource.MANUAL)
    # Not a foreign key, because the brokerage app depends on this one.
    connection_id = models.UUIDField(null=True)
    # `quantity` and `cost_per_unit` include every split on or before this date.
    split_adjusted_through = models.DateField()
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "instrument", "connection_id"],
                nulls_distinct=False,
                name="holding_unique_per_connection",
            ),
            models.CheckConstraint(
                condition=models.Q(quantity__gt=0), name="holding_quantity_positive"
            ),
            models.CheckConstraint(
                condition=models.Q(cost_per_unit__gte=0), name="holding_cost_not_negative"
            ),
            models.CheckConstraint(
                condition=models.Q(source=HoldingSource.MANUAL, connection_id__isnull=True)
                | models.Q(source=HoldingSource.BROKERAGE, connection_id__isnull=False),
                name="holding_source_matches_connection",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
