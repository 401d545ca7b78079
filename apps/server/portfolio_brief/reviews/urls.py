from django.urls import path

from portfolio_brief.reviews.views import ReviewView

urlpatterns = [path("review", ReviewView.as_view())]
