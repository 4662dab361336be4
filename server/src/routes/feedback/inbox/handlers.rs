use axum::extract::{FromRequestParts, State};
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Redirect, Response};
use axum::{Extension, Form, RequestPartsExt};
use axum_extra::extract::CookieJar;
use serde::Deserialize;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::pages::{ErrorPage, InboxPage, SignInPage, ThreadPage, render_page};
use super::session::SessionStore;
use super::{INBOX_PATH, SIGN_IN_PATH, THREAD_PATH};
use crate::error::ApiError;
use crate::feedback::MessageBody;
use crate::routes::extract::ApiQuery;
use crate::routes::feedback::admin::PageQuery;
use crate::routes::feedback::auth::verify_admin_token;
use crate::routes::feedback::rider::ThreadQuery;
use crate::state::{AppState, SharedState};

/// Redirects a request without a valid session to the sign-in form.
pub struct SignedIn;

impl FromRequestParts<SharedState> for SignedIn {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> Result<Self, Response> {
        let Extension(sessions) = parts
            .extract::<Extension<SessionStore>>()
            .await
            .map_err(IntoResponse::into_response)?;
        let cookies = CookieJar::from_headers(&parts.headers);
        if sessions.is_signed_in(&cookies, state.clock.now()).await {
            Ok(Self)
        } else {
            Err(Redirect::to(SIGN_IN_PATH).into_response())
        }
    }
}

pub async fn show_inbox(
    _: SignedIn,
    State(state): State<SharedState>,
    query: Result<ApiQuery<PageQuery>, ApiError>,
) -> Result<Response, ErrorPage> {
    let page_number = query?.0.get_page();
    let page = InboxPage {
        state: &state,
        page_number: page_number.get(),
        page: state.feedback.list_threads(page_number).await?,
    };
    Ok(render_page(StatusCode::OK, &page))
}

pub async fn redirect_to_inbox() -> Redirect {
    Redirect::to(INBOX_PATH)
}

pub async fn show_thread(
    _: SignedIn,
    State(state): State<SharedState>,
    query: Result<ApiQuery<ThreadQuery>, ApiError>,
) -> Result<Response, ErrorPage> {
    let page = load_thread_page(&state, query?.0.thread_id).await?;
    Ok(render_page(StatusCode::OK, &page))
}

async fn load_thread_page(state: &AppState, thread_id: Uuid) -> Result<ThreadPage<'_>, ErrorPage> {
    Ok(ThreadPage {
        state,
        thread_id,
        messages: state.feedback.list_latest_messages(thread_id).await?,
        form_id: Uuid::new_v4(),
        draft: String::new(),
        error: None,
    })
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReplyForm {
    form_id: Uuid,
    body: String,
}

impl ReplyForm {
    /// Equal for a double submit, and different when the same form is sent with edited text.
    fn derive_reply_id(&self) -> Uuid {
        let digest = Sha256::new()
            .chain_update(self.form_id)
            .chain_update(&self.body)
            .finalize();
        uuid::Builder::from_random_bytes(std::array::from_fn(|index| digest[index])).into_uuid()
    }
}

/// Every failure answers with a page that holds the submitted text.
pub async fn submit_reply(
    session: Result<SignedIn, Response>,
    State(state): State<SharedState>,
    ApiQuery(ThreadQuery { thread_id }): ApiQuery<ThreadQuery>,
    Form(form): Form<ReplyForm>,
) -> Response {
    if session.is_err() {
        let page = SignInPage {
            is_token_wrong: false,
            unsent_reply: Some(form.body),
        };
        return render_page(StatusCode::FORBIDDEN, &page);
    }
    let Err(failure) = store_reply(&state, thread_id, &form).await else {
        return Redirect::to(&format!("{THREAD_PATH}?threadId={thread_id}#latest")).into_response();
    };
    match load_thread_page(&state, thread_id).await {
        Ok(page) => {
            let page = ThreadPage {
                form_id: form.form_id,
                draft: form.body,
                error: Some(failure.explanation),
                ..page
            };
            render_page(failure.status, &page)
        }
        Err(page) => ErrorPage {
            unsent_reply: Some(form.body),
            ..page
        }
        .into_response(),
    }
}

async fn store_reply(state: &AppState, thread_id: Uuid, form: &ReplyForm) -> Result<(), ErrorPage> {
    let body = MessageBody::parse(&form.body)?;
    let id = form.derive_reply_id();
    state.feedback.add_team_reply(id, thread_id, body).await?;
    Ok(())
}

pub async fn show_sign_in() -> Response {
    render_page(StatusCode::OK, &SignInPage::default())
}

#[derive(Deserialize)]
pub struct SignInForm {
    token: String,
}

pub async fn sign_in(
    State(state): State<SharedState>,
    Extension(sessions): Extension<SessionStore>,
    headers: HeaderMap,
    Form(form): Form<SignInForm>,
) -> Response {
    if !verify_admin_token(&state.config, &form.token) {
        let page = SignInPage {
            is_token_wrong: true,
            unsent_reply: None,
        };
        return render_page(StatusCode::FORBIDDEN, &page);
    }
    let cookies = sessions.create_session(&headers, state.clock.now()).await;
    (cookies, Redirect::to(INBOX_PATH)).into_response()
}

pub async fn sign_out(
    Extension(sessions): Extension<SessionStore>,
    cookies: CookieJar,
) -> (CookieJar, Redirect) {
    (
        sessions.delete_session(cookies).await,
        Redirect::to(SIGN_IN_PATH),
    )
}
