//! JSON responses that are serialised and compressed once and then served many times.

use std::cell::RefCell;
use std::convert::Infallible;

use anyhow::ensure;
use axum::body::Body;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::Response;
use bytes::Bytes;
use flate2::{Compress, Compression, FlushCompress, Status};
use serde::Serialize;
use sha2::{Digest, Sha256};

const GZIP_WINDOW_BITS: u8 = 15;

thread_local! {
    /// Reused, because glibc fragments the freed state of a compressor: a new one for each
    /// response leaves about 190 kB resident per cached pole.
    static COMPRESSOR: RefCell<Compress> =
        RefCell::new(Compress::new_gzip(Compression::best(), GZIP_WINDOW_BITS));
}

pub struct PreparedResponse {
    identity_body: Bytes,
    gzip_body: Bytes,
    etag: HeaderValue,
    cache_control: HeaderValue,
}

impl PreparedResponse {
    /// A shared cache may reuse the response for `shared_max_age_s`. A phone must always
    /// revalidate, because it corrects its clock from the `Date` header.
    pub fn new(body: &impl Serialize, shared_max_age_s: u32) -> anyhow::Result<Self> {
        let json = serde_json::to_vec(body)?;
        Ok(Self {
            // Weak, because both encodings share it.
            etag: format!("W/\"{}\"", hash_content(&json)).try_into()?,
            cache_control: format!("max-age=0, s-maxage={shared_max_age_s}").try_into()?,
            gzip_body: compress_gzip(&json)?,
            identity_body: json.into_boxed_slice().into(),
        })
    }

    /// Answers 304 when the client's copy is current, otherwise 200 in an accepted encoding.
    pub fn respond(&self, negotiation: &Negotiation) -> Response {
        if negotiation.matches_etag(&self.etag) {
            return self.respond_not_modified();
        }
        let body = if negotiation.accepts_gzip {
            &self.gzip_body
        } else {
            &self.identity_body
        };
        let mut response = self.build_response(StatusCode::OK, body.clone().into());
        let headers = response.headers_mut();
        headers.insert(
            header::CONTENT_TYPE,
            const { HeaderValue::from_static("application/json") },
        );
        if negotiation.accepts_gzip {
            headers.insert(
                header::CONTENT_ENCODING,
                const { HeaderValue::from_static("gzip") },
            );
        }
        response
    }

    pub fn respond_not_modified(&self) -> Response {
        self.build_response(StatusCode::NOT_MODIFIED, Body::empty())
    }

    fn build_response(&self, status: StatusCode, body: Body) -> Response {
        let mut response = Response::new(body);
        *response.status_mut() = status;
        let headers = response.headers_mut();
        headers.insert(header::ETAG, self.etag.clone());
        headers.insert(header::CACHE_CONTROL, self.cache_control.clone());
        headers.insert(
            header::VARY,
            const { HeaderValue::from_static("accept-encoding") },
        );
        response
    }
}

fn compress_gzip(content: &[u8]) -> anyhow::Result<Bytes> {
    // Above deflate's worst case, including the gzip header and trailer.
    let mut output = Vec::with_capacity(content.len() + content.len() / 4 + 64);
    let status = COMPRESSOR.with_borrow_mut(|compressor| {
        compressor.reset();
        compressor.compress_vec(content, &mut output, FlushCompress::Finish)
    })?;
    ensure!(
        status == Status::StreamEnd,
        "the gzip output exceeds its buffer"
    );
    Ok(Bytes::copy_from_slice(&output))
}

/// The first 64 bits of the SHA-256 digest, in hexadecimal.
pub fn hash_content(content: &[u8]) -> String {
    Sha256::digest(content)[..8]
        .iter()
        .map(|byte| format!("{byte:02x}"))
        .collect()
}

/// The request headers that select a representation of a [`PreparedResponse`].
pub struct Negotiation {
    accepts_gzip: bool,
    if_none_match: Option<HeaderValue>,
}

impl Negotiation {
    fn matches_etag(&self, etag: &HeaderValue) -> bool {
        self.if_none_match
            .iter()
            .flat_map(split_list)
            .any(|candidate| {
                candidate == "*"
                    || etag.as_bytes().strip_prefix(b"W/")
                        == Some(candidate.trim_start_matches("W/").as_bytes())
            })
    }
}

impl<S: Sync> FromRequestParts<S> for Negotiation {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Infallible> {
        let encodings = parts.headers.get_all(header::ACCEPT_ENCODING);
        Ok(Self {
            accepts_gzip: encodings
                .iter()
                .flat_map(split_list)
                .any(is_acceptable_gzip),
            if_none_match: parts.headers.get(header::IF_NONE_MATCH).cloned(),
        })
    }
}

fn split_list(value: &HeaderValue) -> impl Iterator<Item = &str> {
    value.to_str().unwrap_or_default().split(',').map(str::trim)
}

fn is_acceptable_gzip(encoding: &str) -> bool {
    let (name, parameter) = encoding.split_once(';').unwrap_or((encoding, ""));
    let quality = parameter
        .split_once('=')
        .and_then(|(_, value)| value.parse::<f32>().ok());
    name.trim().eq_ignore_ascii_case("gzip") && quality != Some(0.0)
}
