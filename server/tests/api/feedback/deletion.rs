use serde_json::json;
use uuid::Uuid;

use super::client::THREAD_ID;
use crate::support::TestApp;

/// The bytes of the database file and its write-ahead log.
fn read_database_files(app: &TestApp) -> Vec<u8> {
    let path = app.get_database_path();
    // Closing a database file in this process would release SQLite's POSIX locks on it.
    let mut command = std::process::Command::new("cat");
    command
        .args([path, &format!("{path}-wal")])
        .output()
        .unwrap()
        .stdout
}

fn contains_bytes(content: &[u8], pattern: &[u8]) -> bool {
    content
        .windows(pattern.len())
        .any(|window| window == pattern)
}

#[tokio::test]
async fn delete_removes_messages_and_replies() {
    let app = TestApp::start_with_admin().await;
    app.add_message(THREAD_ID, "hello").await;
    app.post_reply(THREAD_ID, json!({"body": "reply"})).await;
    assert_eq!(app.delete_thread(THREAD_ID).await.status, 204);
    assert!(app.list_bodies(THREAD_ID).await.is_empty());
}

#[tokio::test]
async fn delete_keeps_other_threads() {
    let app = TestApp::start().await;
    app.add_message(THREAD_ID, "hello").await;
    app.delete_thread(Uuid::new_v4()).await;
    assert_eq!(app.list_bodies(THREAD_ID).await, ["hello"]);
}

#[tokio::test]
async fn delete_of_an_unknown_thread_succeeds() {
    let app = TestApp::start().await;
    assert_eq!(app.delete_thread(THREAD_ID).await.status, 204);
}

/// Interleaved threads make SQLite move rows between pages before they are deleted.
#[tokio::test]
async fn delete_leaves_no_text_or_thread_id_in_the_database_files() {
    let app = TestApp::start().await;
    let thread_ids: Vec<_> = (1..=20)
        .map(|index| Uuid::from_u128(THREAD_ID.as_u128().wrapping_mul(index)))
        .collect();
    for (index, thread_id) in thread_ids.iter().cycle().take(200).enumerate() {
        app.add_message(
            *thread_id,
            &thread_id.to_string().repeat(1 + index * 7 % 17),
        )
        .await;
    }

    for thread_id in thread_ids {
        let text = thread_id.to_string();
        assert!(contains_bytes(&read_database_files(&app), text.as_bytes()));
        app.delete_thread(thread_id).await;
        let content = read_database_files(&app);
        assert!(!contains_bytes(&content, text.as_bytes()), "text of {text}");
        assert!(!contains_bytes(&content, thread_id.as_bytes()), "id {text}");
    }
}

#[tokio::test]
async fn retry_completes_a_deletion_that_a_reader_blocked() {
    let app = TestApp::start().await;
    app.add_message(THREAD_ID, "private text").await;
    let mut reader = app.state.database.begin().await.unwrap();
    sqlx::query("SELECT * FROM feedback_messages")
        .fetch_all(&mut *reader)
        .await
        .unwrap();
    app.delete_thread(THREAD_ID)
        .await
        .assert_error(503, "database_unavailable");
    reader.rollback().await.unwrap();

    assert_eq!(app.delete_thread(THREAD_ID).await.status, 204);
    assert!(!contains_bytes(&read_database_files(&app), b"private text"));
}

#[tokio::test]
async fn delayed_retry_does_not_restore_a_deleted_message() {
    let app = TestApp::start().await;
    let message = app.add_message(THREAD_ID, "hello").await;
    app.delete_thread(THREAD_ID).await;
    app.post_message(&message)
        .await
        .assert_error(409, "id_conflict");
}

#[tokio::test]
async fn id_of_a_deleted_message_is_kept_for_one_day() {
    let app = TestApp::start().await;
    let message = app.add_message(THREAD_ID, "hello").await;
    app.delete_thread(THREAD_ID).await;
    app.clock.advance_seconds(86_401);
    assert_eq!(app.post_message(&message).await.status, 201);
}

#[tokio::test]
async fn reply_to_a_deleted_thread_is_refused() {
    let app = TestApp::start_with_admin().await;
    app.add_message(THREAD_ID, "hello").await;
    app.delete_thread(THREAD_ID).await;
    let response = app.post_reply(THREAD_ID, json!({"body": "late"})).await;
    response.assert_error(404, "unknown_id");
}

/// The app keeps its thread id and its `since` when the response to DELETE is lost.
#[tokio::test]
async fn new_message_after_deletion_follows_the_deleted_ones() {
    let app = TestApp::start().await;
    let deleted = app.add_message(THREAD_ID, "deleted").await;
    app.delete_thread(THREAD_ID).await;
    let message = app.add_message(THREAD_ID, "new").await;
    assert_eq!(
        app.list_messages(THREAD_ID, Some(&deleted)).await,
        [message]
    );
}
