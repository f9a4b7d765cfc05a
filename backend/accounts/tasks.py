from celery import shared_task
from django.core.mail import send_mail
from django.core.management import call_command
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import SignInCode


class MailDeliveryError(ConnectionError):
    """Replaces an SMTP error, whose message can quote the recipient or the mail."""


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=2, max_retries=6, acks_late=True)
def send_code_email(email: str, code: str, lifetime_minutes: int) -> None:
    context = {"code": code, "lifetime_minutes": lifetime_minutes}
    try:
        send_mail(
            subject=f"{code} is your Daystack code",
            message=render_to_string("accounts/code_email.txt", context),
            html_message=render_to_string("accounts/code_email.html", context),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        raise MailDeliveryError(
            f"Sending through EMAIL_URL raised {type(error).__name__}."
        ) from None


@shared_task
def purge_expired_codes() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now, request_window_ends_at__lte=now).delete()


@shared_task
def purge_expired_tokens() -> None:
    call_command("flushexpiredtokens")
