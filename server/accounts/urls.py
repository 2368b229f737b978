from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/email", views.SignInEmailView.as_view()),
    path("auth/email/link", views.render_sign_in_link_page, name="sign-in-link"),
    path("auth/email/verify", views.VerifyEmailView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("account", views.AccountView.as_view()),
]
