from django.urls import path

from portfolio_brief.notes.views import HoldingNoteView

urlpatterns = [path("holdings/<uuid:id>/note", HoldingNoteView.as_view())]
