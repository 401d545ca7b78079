from django.urls import path

from portfolio_brief.briefs.audio.views import serve_audio
from portfolio_brief.briefs.views import BriefListView, BriefScheduleView, BriefView, SampleView

urlpatterns = [
    path("sample", SampleView.as_view()),
    path("briefs", BriefListView.as_view()),
    path("briefs/schedule", BriefScheduleView.as_view()),
    path("briefs/<uuid:id>", BriefView.as_view()),
    path("briefs/<uuid:brief_id>/audio.m4a", serve_audio, name="brief_audio"),
]
