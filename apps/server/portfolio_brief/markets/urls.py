from django.urls import path

from portfolio_brief.markets import views

urlpatterns = [
    path("instruments", views.SearchView.as_view()),
    path("instruments/popular", views.PopularView.as_view()),
    path("instruments/<str:market>/<str:symbol>", views.DetailView.as_view()),
    path("instruments/<str:market>/<str:symbol>/history", views.HistoryView.as_view()),
]
