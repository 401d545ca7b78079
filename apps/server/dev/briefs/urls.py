from django.urls import path

from dev.briefs.views import SlotsView

urlpatterns = [path("slots", SlotsView.as_view())]
