"""The text of the sign-in pages and mail, in English and Korean."""

from typing import Any

from django.http import HttpRequest
from django.utils.translation import get_language_from_request

from portfolio_brief.accounts.sign_in.authorization import get_sign_in_request

COPY = {
    "en": {
        "email_title": "What’s your email?",
        "email_intro": "We’ll send you a code. If you’re new, this creates your account.",
        "email_label": "Email",
        "email_submit": "Send code",
        "email_invalid": "Enter an email address, like name@example.com.",
        "email_rate_limited": "Too many codes were requested. Try again in 15 minutes.",
        "code_title": "Check your email",
        "code_intro": "Enter the 8-digit code we sent to",
        "code_label": "Code",
        "code_submit": "Sign in",
        "code_invalid": "That code isn’t right. Check the latest email and try again.",
        "code_expired": "That code no longer works. Request a new one.",
        "code_restart": "Use another email or get a new code",
        "footer": "No password, no ads, no tracking.",
        "expired_title": "This sign-in has expired",
        "expired_text": "Close this page and tap Sign in again in the app.",
        "unavailable_title": "We can’t sign you in right now",
        "unavailable_text": "The problem is on our side. Please try again in a few minutes.",
        "mail_subject": "Your Portfolio Brief code",
        "mail_intro": "Enter this code to sign in. It works for 10 minutes.",
        "mail_footer": "If you didn’t ask for a code, you can ignore this email.",
    },
    "ko": {
        "email_title": "이메일을 알려 주세요",
        "email_intro": "인증 코드를 보내 드려요. 처음이라면 계정이 바로 만들어져요.",
        "email_label": "이메일",
        "email_submit": "코드 받기",
        "email_invalid": "name@example.com 형식으로 입력해 주세요.",
        "email_rate_limited": "코드를 너무 많이 요청했어요. 15분 뒤에 다시 시도해 주세요.",
        "code_title": "메일함을 확인해 주세요",
        "code_intro": "아래 주소로 보낸 8자리 코드를 입력해 주세요.",
        "code_label": "인증 코드",
        "code_submit": "로그인",
        "code_invalid": "코드가 맞지 않아요. 가장 최근 메일을 확인해 주세요.",
        "code_expired": "이 코드는 더 이상 쓸 수 없어요. 새 코드를 받아 주세요.",
        "code_restart": "다른 이메일을 쓰거나 새 코드 받기",
        "footer": "비밀번호도, 광고도, 추적도 없어요.",
        "expired_title": "로그인 시간이 지났어요",
        "expired_text": "이 페이지를 닫고 앱에서 로그인을 다시 눌러 주세요.",
        "unavailable_title": "지금은 로그인할 수 없어요",
        "unavailable_text": "서버에 문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요.",
        "mail_subject": "Portfolio Brief 인증 코드",
        "mail_intro": "이 코드를 입력하면 로그인돼요. 10분 동안 쓸 수 있어요.",
        "mail_footer": "코드를 요청한 적이 없다면 이 메일은 무시하셔도 돼요.",
    },
}


def get_page_context(request: HttpRequest) -> dict[str, Any]:
    """The copy in the app's language, or in the browser's when the sign-in has expired."""
    sign_in_request = get_sign_in_request(request)
    language = (
        sign_in_request["language"] if sign_in_request else get_language_from_request(request)
    )
    return {"language": language, "copy": COPY[language]}
