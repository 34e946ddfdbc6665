from collections import Counter
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest
from django.utils import timezone

from accounts.models import EmailCode, RequestCounter
from accounts.tests.factories import UserFactory
from accounts.tests.support import (
    build_wrong_code,
    get_error,
    get_token_status,
    patch_smtp_failure,
    receive_code,
    request_code,
    run_concurrently,
    verify_code,
)

EMAIL = "ana@example.com"

pytestmark = pytest.mark.django_db


def test_the_first_sign_in_creates_a_user_without_an_organization():
    session = verify_code(EMAIL, receive_code(EMAIL)).json()
    assert (session["account"]["orgId"], session["account"]["hasPin"]) == (None, False)
    assert get_token_status(session["token"]) == 200


def test_the_letter_case_of_an_email_is_ignored():
    user = UserFactory(email=EMAIL)
    session = verify_code("ANA@example.com", receive_code("Ana@Example.com")).json()
    assert session["account"]["id"] == str(user.id)


def test_a_code_is_stored_hashed():
    code = receive_code(EMAIL)
    assert code not in EmailCode.objects.get().code_hash


def test_a_code_works_once():
    code = receive_code(EMAIL)
    verify_code(EMAIL, code)
    assert get_error(verify_code(EMAIL, code)) == (400, "code_expired")


def test_a_new_code_replaces_the_previous_one():
    previous_code = receive_code(EMAIL)
    request_code(EMAIL)
    assert get_error(verify_code(EMAIL, previous_code)) == (400, "code_incorrect")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_a_code_expires_after_ten_minutes(age_minutes, expected_status):
    code = receive_code(EMAIL)
    EmailCode.objects.update(issued_at=timezone.now() - timedelta(minutes=age_minutes))
    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(failure_count, expected_status):
    code = receive_code(EMAIL)
    for _ in range(failure_count):
        verify_code(EMAIL, build_wrong_code(code))
    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_parallel_guesses_cannot_exceed_five():
    wrong_code = build_wrong_code(receive_code(EMAIL))
    error_codes = run_concurrently([lambda: verify_code(EMAIL, wrong_code).json()["code"]] * 20)
    assert Counter(error_codes) == {"code_incorrect": 5, "code_locked": 15}


@pytest.mark.django_db(transaction=True)
def test_parallel_uses_of_a_correct_code_sign_in_once():
    code = receive_code(EMAIL)
    statuses = run_concurrently([lambda: verify_code(EMAIL, code).status_code] * 5)
    assert Counter(statuses) == {200: 1, 400: 4}


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_send_at_most_ten_codes_to_an_address():
    statuses = run_concurrently([lambda: request_code(EMAIL).status_code] * 15)
    assert Counter(statuses) == {204: 10, 429: 5}


def test_the_request_limit_resets_after_an_hour():
    for _ in range(10):
        request_code(EMAIL)
    RequestCounter.objects.update(window_started_at=timezone.now() - timedelta(hours=1))
    assert request_code(EMAIL).status_code == 204


def test_replies_do_not_reveal_whether_an_account_exists():
    def list_replies(email):
        responses = [
            verify_code(email, "000000"),
            request_code(email),
            verify_code(email, build_wrong_code(receive_code(email))),
        ]
        return [(response.status_code, response.content) for response in responses]

    expected_replies = list_replies("unknown@example.com")
    assert list_replies(UserFactory().email) == expected_replies
    assert list_replies(UserFactory(is_active=False).email) == expected_replies


@pytest.mark.parametrize(
    ("smtp_error", "expected_error"),
    [
        (TimeoutError(), (503, "mail_unavailable")),
        (SMTPRecipientsRefused({}), (400, "email_refused")),
    ],
)
def test_an_smtp_failure_is_reported(smtp_error, expected_error):
    with patch_smtp_failure(smtp_error):
        assert get_error(request_code(EMAIL)) == expected_error


def test_an_smtp_failure_leaves_the_previous_code_valid():
    code = receive_code(EMAIL)
    with patch_smtp_failure():
        request_code(EMAIL)
    assert verify_code(EMAIL, code).status_code == 200


def test_smtp_failures_do_not_count_against_the_request_limit():
    with patch_smtp_failure():
        for _ in range(10):
            request_code(EMAIL)
    assert request_code(EMAIL).status_code == 204
