from django.apps import AppConfig


class BrokerageConfig(AppConfig):
    name = "portfolio_brief.brokerage"

    def ready(self) -> None:
        from portfolio_brief.accounts.signals import account_deleting
        from portfolio_brief.brokerage import revocation
        from portfolio_brief.core.cleanup import register_cleanup_handler

        account_deleting.connect(revocation.schedule_user_revocations)
        register_cleanup_handler(
            revocation.CLEANUP_HANDLER_NAME, revocation.revoke_encrypted_tokens
        )
