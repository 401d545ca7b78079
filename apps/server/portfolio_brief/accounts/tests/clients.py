from rest_framework.test import APIClient

from portfolio_brief.accounts.tokens import issue_token


def create_api_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user)}")
    return client
