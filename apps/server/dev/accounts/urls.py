from django.urls import path

from dev.accounts.views import MailView, SessionView, sign_in_without_code

urlpatterns = [
    path("sessions", SessionView.as_view()),
    path("mail", MailView.as_view()),
    path("sign-in", sign_in_without_code, name="dev_sign_in"),
]
