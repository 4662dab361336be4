use std::time::Duration;

use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use wiremock::ResponseTemplate;

const PARTIAL_RESPONSE: &[u8] = b"HTTP/1.1 200 OK\r\ncontent-length: 1000000\r\n\r\n";
const WRITE_INTERVAL: Duration = Duration::from_millis(50);

/// The failures that complete at once.
pub async fn list_immediate_faults() -> Vec<(&'static str, ResponseTemplate)> {
    let respond = ResponseTemplate::new;
    let backend_error =
        json!({"status": 400, "mensaje": "java.net.SocketTimeoutException: Read timed out"});
    let not_found_error = json!({"status": 404, "mensaje": "Registro no encontrado"});
    let legacy_error = json!({"error": "Parametros incorrectos"});
    vec![
        ("HTTP 400", respond(400).set_body_json(&backend_error)),
        ("HTTP 404", respond(404).set_body_json(not_found_error)),
        ("HTTP 500", respond(500)),
        ("status object", respond(200).set_body_json(&backend_error)),
        ("error object", respond(200).set_body_json(legacy_error)),
        ("empty body", respond(200)),
        (
            "empty list",
            respond(200).set_body_json(json!({"totalCount": 0})),
        ),
        (
            "HTML",
            respond(200).set_body_string("<html>Mantenimiento</html>"),
        ),
        ("reset", redirect_to_socket(reset_connection).await),
    ]
}

/// The failures that only a timeout ends.
pub async fn list_stalling_faults() -> Vec<(&'static str, ResponseTemplate)> {
    vec![
        ("hang", build_hanging_response()),
        ("slow drip", redirect_to_socket(write_body_slowly).await),
    ]
}

pub fn build_hanging_response() -> ResponseTemplate {
    ResponseTemplate::new(200).set_delay(Duration::from_hours(1))
}

/// wiremock sends only complete responses, so it redirects to a loopback socket that does not.
async fn redirect_to_socket<F: Future<Output = ()> + Send + 'static>(
    respond: fn(TcpStream) -> F,
) -> ResponseTemplate {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}/", listener.local_addr().unwrap());
    tokio::spawn(async move {
        while let Ok((mut stream, _)) = listener.accept().await {
            if stream.read_u8().await.is_ok() && stream.write_all(PARTIAL_RESPONSE).await.is_ok() {
                tokio::spawn(respond(stream));
            }
        }
    });
    ResponseTemplate::new(307).insert_header("location", url)
}

/// Closing a socket with unread request bytes sends a TCP reset.
async fn reset_connection(stream: TcpStream) {
    drop(stream);
}

async fn write_body_slowly(mut stream: TcpStream) {
    while stream.write_all(b" ").await.is_ok() {
        tokio::time::sleep(WRITE_INTERVAL).await;
    }
}
