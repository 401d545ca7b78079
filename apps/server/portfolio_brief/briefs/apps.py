from django.apps import AppConfig


class BriefsConfig(AppConfig):
    name = "portfolio_brief.briefs"

    def ready(self) -> None:
        from portfolio_brief.briefs import receivers  # noqa: F401
        from portfolio_brief.briefs.audio import storage
        from portfolio_brief.core.cleanup import register_cleanup_handler

        register_cleanup_handler(storage.DELETE_FILES_HANDLER, storage.delete_audio_files)
        register_cleanup_handler(storage.DELETE_DIRECTORY_HANDLER, storage.delete_audio_directory)
