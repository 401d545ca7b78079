"""Django REST framework and the OpenAPI schema."""

import environ

TRUSTED_PROXY_COUNT: int = environ.Env().int("TRUSTED_PROXY_COUNT", default=0)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "portfolio_brief.accounts.authentication.DeviceTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["django_orjson.rest_framework.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "portfolio_brief.core.pagination.NewestFirstPagination",
    "DEFAULT_SCHEMA_CLASS": "portfolio_brief.core.schema.ProblemAutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["portfolio_brief.core.throttling.ScopeThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "brokerage_sync": "6/min",
        "import": "20/min",
        "public": "240/min",
        "search": "120/min",
        "sign_in": "20/min",
    },
    "EXCEPTION_HANDLER": "portfolio_brief.core.errors.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Portfolio Brief API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AssetClass": "portfolio_brief.core.choices.AssetClass",
        "AudioStatus": "portfolio_brief.briefs.models.AudioStatus",
        "BriefStatus": "portfolio_brief.briefs.models.BriefStatus",
        "BriefType": "portfolio_brief.core.choices.BriefType",
        "ConnectionStatus": "portfolio_brief.brokerage.models.ConnectionStatus",
        "Currency": "portfolio_brief.core.choices.Currency",
        "FigureUnit": "portfolio_brief.generation.figures.FigureUnit",
        "HoldingSource": "portfolio_brief.portfolio.models.HoldingSource",
        "Language": "portfolio_brief.core.choices.Language",
        "ReviewTrigger": "portfolio_brief.reviews.models.ReviewTrigger",
        "ShareKey": "portfolio_brief.reviews.serializers.SHARE_KEYS",
        "Market": "portfolio_brief.core.choices.Market",
        "MessageRole": "portfolio_brief.ask.models.MessageRole",
        "SkipReason": "portfolio_brief.portfolio.imports.skipped_rows.SkipReason",
    },
}
