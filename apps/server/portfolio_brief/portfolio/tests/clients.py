"""Calls that several API test modules make."""

from django.core.files.uploadedfile import SimpleUploadedFile


def get_holdings(client):
    return client.get("/portfolio").json()["holdings"]


def get_quantities(client):
    return {holding["symbol"]: holding["quantity"] for holding in get_holdings(client)}


def post_holding(client, symbol="AAPL", market="US", *, headers=None, **values):
    body = {"symbol": symbol, "market": market, **values}
    return client.post("/holdings", body, headers=headers)


def post_csv(client, content):
    file = SimpleUploadedFile("a.csv", content.encode() if isinstance(content, str) else content)
    return client.post("/holdings/import", {"file": file}, format="multipart")


def confirm_import(client, positions, *, replaced_ids=(), removed_ids=(), headers=None):
    body = {
        "positions": positions,
        "replaced_holding_ids": replaced_ids,
        "removed_holding_ids": removed_ids,
    }
    return client.post("/holdings/import/confirm", body, headers=headers)


def summarize_positions(positions):
    fields = ("symbol", "quantity", "cost_per_unit", "cost_currency")
    return [tuple(position[field] for field in fields) for position in positions]
