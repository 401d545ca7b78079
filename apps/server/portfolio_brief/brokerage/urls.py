from django.urls import path

from portfolio_brief.brokerage import views

urlpatterns = [
    path("connections", views.ConnectionsView.as_view()),
    path("connections/sync", views.SyncView.as_view()),
    path("connections/<uuid:connection_id>", views.ConnectionView.as_view()),
    path("connections/<uuid:connection_id>/authorize", views.AuthorizeView.as_view()),
    path("connections/<uuid:connection_id>/confirm", views.ConfirmView.as_view()),
    path("connections/<uuid:connection_id>/positions", views.PendingPositionsView.as_view()),
    path("connections/<uuid:connection_id>/reconnect", views.ReconnectView.as_view()),
]
