//! The test clock starts on Friday 2027-01-15.

use serde_json::{Value, json};

use crate::support::{GtfsBuilder, TestApp};

/// Line CEM runs from pole 999 to pole 10 at each of `trips`: a service id and a start time.
/// `calendar_dates` are rows of that file.
async fn start_app(trips: &[(&str, &str)], calendar_dates: &[&str]) -> TestApp {
    let gtfs = trips
        .iter()
        .fold(GtfsBuilder::new(), |gtfs, (service_id, start_time)| {
            gtfs.set_schedule(service_id, start_time).add_trip(
                "unused",
                0,
                "Cementerio",
                &["p4", "p1"],
            )
        });
    let gtfs = gtfs.edit_file("calendar_dates.txt", |_| {
        format!(
            "service_id,date,exception_type\n{}",
            calendar_dates.join("\n")
        )
    });
    TestApp::start_with_gtfs(gtfs).await
}

async fn get_days(app: &TestApp) -> Vec<Value> {
    let mut timetable = app.get_json("/timetable?mode=bus&stopId=999").await;
    serde_json::from_value(timetable["services"][0]["days"].take()).unwrap()
}

async fn get_day(app: &TestApp, date: &str) -> Value {
    let mut days = get_days(app).await.into_iter();
    days.find(|day| day["date"] == date).unwrap_or_default()
}

async fn list_services(app: &TestApp, query: &str) -> Value {
    let timetable = app.get_json(&format!("/timetable?{query}")).await;
    let services = timetable["services"].as_array().unwrap().iter();
    services
        .map(|service| {
            json!([
                service["lineId"],
                service["direction"],
                service["destination"]
            ])
        })
        .collect()
}

#[tokio::test]
async fn valid_day_lists_its_departures() {
    let app = start_app(
        &[("daily", "07:00"), ("daily", "07:20"), ("daily", "07:30")],
        &[],
    )
    .await;
    let expected = json!({
        "date": "2027-01-15", "referenceDate": "2027-01-15", "isExpired": false,
        "firstDeparture": "2027-01-15T06:00:00Z", "lastDeparture": "2027-01-15T06:30:00Z",
        "hourlyHeadways_min": [15], "departureOffsets_min": [0, 20, 30],
    });
    assert_eq!(get_day(&app, "2027-01-15").await, expected);
}

#[tokio::test]
async fn days_run_from_yesterday_through_a_week_ahead_in_local_time() {
    let app = start_app(&[("daily", "07:00")], &[]).await;
    for (time, expected_range) in [
        ("2027-01-15T22:59:00Z", ["2027-01-14", "2027-01-22"]),
        ("2027-01-15T23:00:00Z", ["2027-01-15", "2027-01-23"]),
    ] {
        app.clock.set_time(time);
        let days = get_days(&app).await;
        assert_eq!(
            [&days[0]["date"], &days[days.len() - 1]["date"]],
            expected_range
        );
    }
}

#[tokio::test]
async fn trip_after_midnight_belongs_to_the_previous_service_date() {
    let app = start_app(&[("friday", "25:30")], &["friday,20270115,1"]).await;
    app.clock.set_time("2027-01-16T00:00:00Z");
    assert_eq!(
        get_day(&app, "2027-01-15").await["lastDeparture"],
        "2027-01-16T00:30:00Z"
    );
}

#[tokio::test]
async fn departure_keeps_its_local_time_on_the_day_of_a_dst_transition() {
    let app = start_app(&[("daily", "07:00")], &[]).await;
    for (date, expected_time) in [("2027-03-28", "05:00"), ("2027-10-31", "06:00")] {
        app.clock.set_time(&format!("{date}T12:00:00Z"));
        assert_eq!(
            get_day(&app, date).await["firstDeparture"],
            format!("{date}T{expected_time}:00Z")
        );
    }
}

#[tokio::test]
async fn expired_day_has_the_hours_of_its_weekday_and_no_departures() {
    let app = start_app(
        &[("old", "07:00"), ("old", "07:30")],
        &["old,20260925,1", "old,20261002,1"],
    )
    .await;
    let expected = json!({
        "date": "2027-01-15", "referenceDate": "2026-10-02", "isExpired": true,
        "firstDeparture": "2027-01-15T06:00:00Z", "lastDeparture": "2027-01-15T06:30:00Z",
        "hourlyHeadways_min": [30], "departureOffsets_min": [],
    });
    assert_eq!(get_day(&app, "2027-01-15").await, expected);
}

#[tokio::test]
async fn festival_is_not_the_usual_service_of_its_weekday() {
    let trips = [
        ("usual", "07:00"),
        ("festival", "07:00"),
        ("festival", "27:00"),
    ];
    let app = start_app(
        &trips,
        &[
            "usual,20260925,1",
            "usual,20261002,1",
            "festival,20261009,1",
        ],
    )
    .await;
    assert_eq!(
        get_day(&app, "2027-01-15").await["referenceDate"],
        "2026-10-02"
    );
}

#[tokio::test]
async fn holiday_does_not_add_a_weekday_to_a_night_line() {
    let saturdays_and_a_monday = [
        "night,20260919,1",
        "night,20260926,1",
        "night,20261003,1",
        "night,20261010,1",
        "night,20261012,1",
    ];
    let app = start_app(&[("night", "01:00")], &saturdays_and_a_monday).await;
    let dates: Vec<_> = get_days(&app)
        .await
        .iter()
        .map(|day| day["date"].clone())
        .collect();
    assert_eq!(dates, ["2027-01-16"]);
}

#[tokio::test]
async fn cancelled_date_has_no_service() {
    let app = start_app(&[("daily", "07:00")], &["daily,20270116,2"]).await;
    assert_eq!(get_day(&app, "2027-01-16").await, Value::Null);
}

#[tokio::test]
async fn calendar_selects_the_weekdays_and_the_validity() {
    let gtfs = GtfsBuilder::new().edit_file("calendar.txt", |text| {
        text.replace("1,1,1,1,1,1,1", "0,0,0,0,0,0,1")
    });
    let app = TestApp::start_with_gtfs(gtfs).await;
    let timetable = app.get_json("/timetable?mode=tram&stopId=101").await;
    assert_eq!(timetable["validUntil"], "2027-12-26");
    let days = timetable["services"][0]["days"].as_array().unwrap();
    assert_eq!(
        days.iter().map(|day| &day["date"]).collect::<Vec<_>>(),
        ["2027-01-17"]
    );
}

#[tokio::test]
async fn direction_that_ends_at_a_pole_is_not_listed() {
    let expected = json!([
        ["21", "1", "Paseo de la Ribera"],
        ["Ci3", "0", "Las Fuentes"],
        ["N2", "1", "Miguel Ángel"]
    ]);
    assert_eq!(
        list_services(&TestApp::start().await, "mode=bus&stopId=688").await,
        expected
    );
}

#[tokio::test]
async fn tram_terminus_lists_only_the_departing_direction() {
    let expected = json!([["L1", "B", "Avenida de la Academia"]]);
    assert_eq!(
        list_services(&TestApp::start().await, "mode=tram&stopId=2501").await,
        expected
    );
}

#[tokio::test]
async fn tram_direction_follows_the_stops_of_the_trip() {
    // Northbound, but with the southbound `direction_id` and first platform.
    let gtfs = GtfsBuilder::new().set_schedule("daily", "05:00").add_trip(
        "tram",
        0,
        "",
        &["1001", "0502", "0102"],
    );
    let app = TestApp::start_with_gtfs(gtfs).await;
    let services = &app.get_json("/timetable?mode=tram&stopId=1001").await["services"];
    let first_departures = [0, 1].map(|index| &services[index]["days"][1]["firstDeparture"]);
    assert_eq!(
        first_departures,
        ["2027-01-15T23:04:00Z", "2027-01-15T04:00:00Z"]
    );
}

#[tokio::test]
async fn short_working_is_not_the_last_departure() {
    // It ends on the route, off the route, and back at the first pole.
    for last_stop_id in ["p1", "p3", "p4"] {
        let gtfs = GtfsBuilder::new()
            .set_schedule("daily", "22:00")
            .add_trip("unused", 0, "Cementerio", &["p4", "p1", "p2", "p4"])
            .set_schedule("daily", "23:00")
            .add_trip("unused", 0, "Cementerio", &["p4", last_stop_id]);
        let day = get_day(&TestApp::start_with_gtfs(gtfs).await, "2027-01-15").await;
        assert_eq!(
            day["lastDeparture"], "2027-01-15T21:00:00Z",
            "{last_stop_id}"
        );
    }
}
