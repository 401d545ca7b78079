from django.db import models


class GeneratedTextModel(models.Model):
    """The columns that store a `GeneratedText`; see `GeneratedText.to_model_fields`."""

    body = models.TextField(blank=True, default="")
    figures = models.JSONField(blank=True, default=list)
    sources = models.JSONField(blank=True, default=list)

    class Meta:
        abstract = True
