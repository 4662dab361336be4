use serde_json::{Value, json};

use crate::support::{GtfsBuilder, TestApp};

async fn get_network(gtfs: GtfsBuilder) -> Value {
    let app = TestApp::start_without_network().await;
    app.import_gtfs(gtfs.build()).await.unwrap();
    app.get_json("/static/network").await
}

fn select_field(rows: &Value, field: &str) -> Value {
    rows.as_array()
        .unwrap()
        .iter()
        .map(|row| row[field].clone())
        .collect()
}

#[tokio::test]
async fn tram_stop_pairs_platforms_measured_from_their_own_origins() {
    let network = get_network(GtfsBuilder::new()).await;
    let expected = json!({
        "id": "501", "name": "Margarita Xirgu", "order": 2, "lat": 41.6614, "lon": -0.8816, "trackPos_m": 556,
        "platforms": [
            {"id": "501", "direction": "A", "name": "Margarita Xirgu", "lat": 41.6614, "lon": -0.8816, "trackPos_m": 556, "runningTime_s": 120},
            {"id": "502", "direction": "B", "name": "García Abril", "lat": 41.6614, "lon": -0.8812, "trackPos_m": 2224, "runningTime_s": 480},
        ],
    });
    assert_eq!(network["tramStops"][1], expected);
}

#[tokio::test]
async fn platform_names_that_differ_only_in_case_are_unified() {
    let network = get_network(GtfsBuilder::new()).await;
    assert_eq!(
        select_field(&network["tramStops"][2]["platforms"], "name"),
        json!(["La Chimenea", "La Chimenea"])
    );
}

#[tokio::test]
async fn lines_with_trips_are_ordered_by_kind_and_code() {
    let lines = &get_network(GtfsBuilder::new()).await["busLines"];
    assert_eq!(select_field(lines, "id"), json!(["21", "C1", "Ci3", "N2"]));
    assert_eq!(
        select_field(lines, "kind"),
        json!(["day", "day", "circular", "night"])
    );
}

#[tokio::test]
async fn every_line_has_a_hexadecimal_color() {
    let lines = &get_network(GtfsBuilder::new()).await["busLines"];
    assert_eq!(
        select_field(lines, "color"),
        json!(["#978685", "#5F6B7A", "#91007E", "#FF696B"])
    );
}

#[tokio::test]
async fn direction_follows_its_most_frequent_pattern() {
    let gtfs = GtfsBuilder::new()
        .add_trip("day", 0, "Siglo Xxi", &["p1", "p2", "p3"])
        .add_trip("day", 0, "Refuerzo", &["p1", "p2", "p3", "p4"]);
    let direction = &get_network(gtfs).await["busLines"][0]["directions"][0];
    assert_eq!(direction["headsign"], "Siglo XXI");
    assert_eq!(direction["poleIds"], json!(["10", "11", "688"]));
}

#[tokio::test]
async fn loop_line_has_one_direction_and_repeats_its_poles() {
    let directions = &get_network(GtfsBuilder::new()).await["busLines"][2]["directions"];
    assert_eq!(
        select_field(directions, "poleIds"),
        json!([["10", "11", "688", "11", "10"]])
    );
}

#[tokio::test]
async fn directions_that_share_a_headsign_are_named_after_their_termini() {
    let directions = &get_network(GtfsBuilder::new()).await["busLines"][3]["directions"];
    assert_eq!(
        select_field(directions, "headsign"),
        json!(["Siglo XXI", "Miguel Ángel"])
    );
}

#[tokio::test]
async fn shape_is_ordered_by_sequence() {
    let gtfs = GtfsBuilder::new().edit_file("shapes.txt", |_| {
        "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nday,41.66,-0.88,10\nday,41.64,-0.88,1\nday,41.65,-0.89,2".into()
    });
    let direction = &get_network(gtfs).await["busLines"][0]["directions"][0];
    assert_eq!(
        direction["shape"],
        json!([[41.64, -0.88], [41.65, -0.89], [41.66, -0.88]])
    );
}

#[tokio::test]
async fn pole_has_its_number_street_and_lines() {
    let network = get_network(GtfsBuilder::new()).await;
    let expected = json!({
        "id": "10", "number": 10, "street": "Paseo de la Ribera N.º 2", "lat": 41.6464, "lon": -0.8866, "lineIds": ["21", "C1", "Ci3"],
    });
    assert_eq!(network["busPoles"][0], expected);
}

#[tokio::test]
async fn pole_without_a_line_is_omitted() {
    let network = get_network(GtfsBuilder::new()).await;
    assert_eq!(
        select_field(&network["busPoles"], "number"),
        json!([10, 11, 688])
    );
}

#[tokio::test]
async fn only_the_current_version_answers_not_modified() {
    let app = TestApp::start().await;
    let network = app.get_json("/static/network").await;
    let version = network["version"].as_str().unwrap();
    assert_eq!(
        app.get(&format!("/static/network?version={version}"))
            .await
            .status,
        304
    );
    assert_eq!(
        app.get("/static/network?version=outdated").await.status,
        200
    );
}
