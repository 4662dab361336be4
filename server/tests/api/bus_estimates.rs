use serde_json::{Value, json};

use crate::support::{GtfsBuilder, PoleRow, TestApp};

const NO_ESTIMATE: &str = "Sin estimacin.";

async fn get_estimates(app: &TestApp, pole_id: &str, rows: &[PoleRow<'_>]) -> Value {
    app.mock_pole(pole_id, rows).await;
    app.get_json(&format!("/bus/estimates?poleId={pole_id}"))
        .await["estimates"]
        .take()
}

/// Returns the line id, direction and destination that a code and a destination resolve to.
async fn resolve_row(app: &TestApp, pole_id: &str, code: &str, destination: &str) -> Value {
    app.clock.advance_seconds(25);
    let estimates = get_estimates(
        app,
        pole_id,
        &[[code, destination, "5 minutos.", NO_ESTIMATE]],
    )
    .await;
    json!([
        estimates[0]["lineId"],
        estimates[0]["dir"],
        estimates[0]["destination"]
    ])
}

#[tokio::test]
async fn etas_count_from_the_update_and_minutes_from_the_fetch() {
    let app = TestApp::start().await;
    app.mock_pole("11", &[["21", "SIGLO XXI,", "En la parada.", "5 minutos."]])
        .await;
    app.clock.advance_seconds(70);
    let expected = json!({
        "fetchedAt": "2027-01-15T07:01:10Z",
        "hasSourceError": false,
        "estimates": [{
            "poleId": "11", "lineId": "21", "dir": 0, "destination": "Siglo XXI",
            "minutes": [0, 3], "etas": ["2027-01-15T07:00:00Z", "2027-01-15T07:05:00Z"],
            "source": "live", "fetchedAt": "2027-01-15T07:01:10Z",
        }],
    });
    assert_eq!(app.get_json("/bus/estimates?poleId=11").await, expected);
}

#[tokio::test]
async fn pole_without_buses_is_an_empty_list() {
    let app = TestApp::start().await;
    assert_eq!(get_estimates(&app, "11", &[]).await, json!([]));
}

#[tokio::test]
async fn line_without_an_estimate_is_omitted() {
    let app = TestApp::start().await;
    let rows = [["21", "SIGLO XXI,", NO_ESTIMATE, NO_ESTIMATE]];
    assert_eq!(get_estimates(&app, "11", &rows).await, json!([]));
}

#[tokio::test]
async fn soonest_line_is_first() {
    let app = TestApp::start().await;
    let rows = [
        ["21", "SIGLO XXI,", "9 minutos.", NO_ESTIMATE],
        ["CI3", "LAS FUENTES,", "2 minutos.", "20 minutos."],
    ];
    assert_eq!(get_estimates(&app, "11", &rows).await[0]["lineId"], "Ci3");
}

#[tokio::test]
async fn loop_that_visits_a_pole_twice_has_one_entry() {
    let app = TestApp::start().await;
    let rows = [
        ["CI3", "LAS FUENTES,", "6 minutos.", "16 minutos."],
        ["CI3", "LAS FUENTES,", "2 minutos.", "12 minutos."],
    ];
    let estimates = get_estimates(&app, "11", &rows).await;
    assert_eq!(estimates.as_array().unwrap().len(), 1);
    assert_eq!(estimates[0]["minutes"], json!([2, 6]));
}

#[tokio::test]
async fn line_code_matches_in_any_spelling() {
    let app = TestApp::start().await;
    for (code, expected_id) in [("CI3", "Ci3"), ("N02", "N2"), ("C01", "C1"), ("021", "21")] {
        assert_eq!(resolve_row(&app, "11", code, "").await[0], expected_id);
    }
}

#[tokio::test]
async fn unknown_line_keeps_its_normalised_code() {
    let app = TestApp::start().await;
    let expected = json!(["EM3", null, "Puerta del Carmen"]);
    assert_eq!(
        resolve_row(&app, "11", "em03", "PUERTA DEL CARMEN,").await,
        expected
    );
}

#[tokio::test]
async fn destination_with_deleted_letters_becomes_the_headsign() {
    let gtfs =
        GtfsBuilder::new().edit_file("trips.txt", |text| text.replace("Siglo Xxi", "Peñaflor"));
    let app = TestApp::start_with_gtfs(gtfs).await;
    for destination in ["PEAFLOR,", "PEÑAFLOR.", "Penaflor"] {
        assert_eq!(
            resolve_row(&app, "10", "21", destination).await,
            json!(["21", 0, "Peñaflor"])
        );
    }
}

#[tokio::test]
async fn diverted_line_takes_its_direction_from_the_headsign() {
    let app = TestApp::start().await;
    let expected = json!(["21", 1, "Paseo de la Ribera"]);
    assert_eq!(
        resolve_row(&app, "11", "21", "PASEO DE LA RIBERA,").await,
        expected
    );
}

#[tokio::test]
async fn short_working_takes_the_only_direction_at_the_pole() {
    let app = TestApp::start().await;
    assert_eq!(
        resolve_row(&app, "11", "21", "Coso n.º 9").await,
        json!(["21", 0, "Coso N.º 9"])
    );
}

#[tokio::test]
async fn terminal_takes_the_direction_that_starts_there() {
    let app = TestApp::start().await;
    assert_eq!(resolve_row(&app, "688", "21", "COSO,").await[1], 1);
}

#[tokio::test]
async fn short_working_is_named_after_its_last_pole() {
    let app = TestApp::start().await;
    assert_eq!(
        resolve_row(&app, "10", "21", "Miguel ngel,").await[2],
        "Miguel Ángel"
    );
}

#[tokio::test]
async fn estimate_is_kept_when_no_rule_gives_its_direction() {
    let app = TestApp::start().await;
    let expected = json!(["N2", null, "Ribera - Siglo XXI"]);
    assert_eq!(
        resolve_row(&app, "10", "N02", "RIBERA - SIGLO XXI,").await,
        expected
    );
}

#[tokio::test]
async fn unknown_pole_causes_no_upstream_request() {
    let app = TestApp::start().await;
    app.get("/bus/estimates?poleId=12")
        .await
        .assert_error(404, "unknown_id");
    assert_eq!(app.count_pole_requests("12").await, 0);
}

#[tokio::test]
async fn unknown_time_format_is_a_failure_and_not_an_empty_list() {
    let app = TestApp::start().await;
    app.mock_pole("11", &[["21", "SIGLO XXI,", "5'", "12:40"]])
        .await;
    let response = app.get("/bus/estimates?poleId=11").await;
    response.assert_error(502, "source_unavailable");
}

#[tokio::test]
async fn destination_off_the_route_is_named_after_its_pole() {
    let app = TestApp::start().await;
    assert_eq!(
        resolve_row(&app, "10", "99", "Miguel ngel,").await[2],
        "Miguel Ángel"
    );
}
