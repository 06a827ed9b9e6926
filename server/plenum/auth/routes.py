from apiflask import APIBlueprint
from flask import request

from plenum.auth.access import get_current_session, token_auth
from plenum.auth.codes import CODE_LIFETIME, compute_keyed_hash, verify_sign_in_code
from plenum.auth.schemas import (
    Account,
    SignInAttempt,
    SignInCodeReceipt,
    SignInCodeRequest,
    SignInResult,
)
from plenum.auth.sessions import end_session, start_session
from plenum.auth.tasks import send_sign_in_code
from plenum.extensions import get_settings, limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def get_client_limit() -> str:
    return get_settings().sign_in_client_limit


def get_address_limit() -> str:
    return get_settings().sign_in_address_limit


def get_address_key() -> str:
    """Runs after input validation. The hash keeps e-mail addresses out of limiter keys and logs."""
    email = SignInCodeRequest.model_validate(request.get_json(force=True)).email
    return compute_keyed_hash(f"rate-limit:{email}")


@blueprint.post("/request")
@blueprint.input(SignInCodeRequest)
@blueprint.output(SignInCodeReceipt, status_code=202)
@limiter.limit(get_client_limit)
@limiter.limit(get_address_limit, key_func=get_address_key)
def request_sign_in_code(json_data: SignInCodeRequest) -> SignInCodeReceipt:
    """E-mail a sign-in code. The reply is the same for known and unknown addresses."""
    send_sign_in_code.delay(json_data.email)
    return SignInCodeReceipt(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@blueprint.post("/verify")
@blueprint.input(SignInAttempt)
@blueprint.output(SignInResult)
@limiter.limit(get_client_limit)
def sign_in(json_data: SignInAttempt) -> SignInResult:
    """Exchange a sign-in code for a bearer token."""
    user = verify_sign_in_code(json_data.email, json_data.code)
    return SignInResult(token=start_session(user), account=Account.from_user(user))


@blueprint.post("/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """End the session of the bearer token."""
    end_session(get_current_session())
    return ""
