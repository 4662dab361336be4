use cierzo_server::network::import_network;

use crate::support::{GtfsBuilder, START_TIME};

fn import_version(archive: &[u8]) -> anyhow::Result<String> {
    import_network(archive, START_TIME.parse().unwrap()).map(|network| network.version)
}

#[track_caller]
fn assert_same_network(gtfs: GtfsBuilder) {
    assert_eq!(
        import_version(&gtfs.build()).unwrap(),
        import_version(&GtfsBuilder::new().build()).unwrap()
    );
}

#[track_caller]
fn assert_rejected(archive: &[u8], expected_cause: &str) {
    let message = format!("{:#}", import_version(archive).unwrap_err());
    assert!(message.contains(expected_cause), "{message}");
}

#[test]
fn accepts_a_byte_order_mark() {
    assert_same_network(GtfsBuilder::new().edit_all_files(|text| format!("\u{feff}{text}")));
}

#[test]
fn accepts_other_line_ends_and_blank_lines() {
    for line_end in ["\r\n", "\r", "\n \n"] {
        assert_same_network(GtfsBuilder::new().edit_all_files(|text| text.replace('\n', line_end)));
    }
}

#[test]
fn accepts_decomposed_accents() {
    assert_same_network(GtfsBuilder::new().edit_all_files(|text| text.replace('í', "i\u{301}")));
}

#[test]
fn accepts_reordered_columns() {
    let reverse_fields = |line: &str| line.rsplit(',').collect::<Vec<_>>().join(",") + "\n";
    assert_same_network(
        GtfsBuilder::new().edit_all_files(|text| text.lines().map(reverse_fields).collect()),
    );
}

#[test]
fn accepts_missing_optional_columns() {
    let gtfs = GtfsBuilder::new().edit_all_files(|text| {
        text.replace("departure_time", "other")
            .replace("shape_id", "other")
    });
    assert_same_network(gtfs);
}

#[test]
fn accepts_unordered_stop_times() {
    assert_same_network(GtfsBuilder::new().edit_file("stop_times.txt", |text| {
        let mut lines: Vec<_> = text.lines().collect();
        lines[1..].sort_by_key(|line| line.rsplit(',').next());
        lines.join("\n")
    }));
}

#[test]
fn accepts_an_enclosing_directory() {
    assert_same_network(GtfsBuilder::new().enclose_in_directory("gtfs"));
}

#[test]
fn accepts_basic_route_types() {
    assert_same_network(GtfsBuilder::new().edit_file("routes.txt", |text| {
        text.replace(",900,", ",0,").replace(",704,", ",3,")
    }));
}

#[test]
fn tram_direction_does_not_depend_on_direction_id() {
    assert_same_network(GtfsBuilder::new().edit_file("trips.txt", |text| {
        text.replace("tram,daily,1,,0", "tram,daily,1,,1")
            .replace("tram,daily,2,,1", "tram,daily,2,,0")
    }));
}

#[test]
fn rejects_content_that_is_not_a_complete_archive() {
    let archive = GtfsBuilder::new().build();
    for content in [
        b"",
        b"<html></html>".as_slice(),
        &archive[..archive.len() / 2],
    ] {
        assert_rejected(content, "not a valid ZIP archive");
    }
}

#[test]
fn rejects_a_missing_file() {
    assert_rejected(
        &GtfsBuilder::new().remove_file("trips.txt").build(),
        "trips.txt is missing",
    );
}

#[test]
fn rejects_a_feed_without_a_calendar() {
    assert_rejected(
        &GtfsBuilder::new().remove_file("calendar.txt").build(),
        "calendar_dates.txt are both missing",
    );
}

#[test]
fn rejects_a_missing_required_column() {
    let gtfs = GtfsBuilder::new().edit_file("stops.txt", |text| text.replace("stop_lat", "other"));
    assert_rejected(&gtfs.build(), "stops.txt: column stop_lat is missing");
}

#[test]
fn rejects_an_invalid_time() {
    let gtfs =
        GtfsBuilder::new().edit_file("stop_times.txt", |text| text.replace("24:02:00", "noon"));
    assert_rejected(
        &gtfs.build(),
        "stop_times.txt: row 2: invalid time \"noon\"",
    );
}

#[test]
fn rejects_values_that_a_spreadsheet_has_reformatted() {
    for (file_name, value, replacement, expected_cause) in [
        ("stops.txt", "41.6464", "\"41,6464\"", "invalid latitude"),
        (
            "trips.txt",
            ",1,tram",
            ",1.0,tram",
            "direction_id must be 0 or 1",
        ),
        (
            "calendar.txt",
            "daily,1",
            "daily,TRUE",
            "a weekday must be 0 or 1",
        ),
    ] {
        let gtfs = GtfsBuilder::new().edit_file(file_name, |text| text.replace(value, replacement));
        assert_rejected(&gtfs.build(), expected_cause);
    }
}

#[test]
fn rejects_an_unknown_exception_type() {
    let gtfs = GtfsBuilder::new().edit_file("calendar_dates.txt", |_| {
        "service_id,date,exception_type\ndaily,20270115,2.0".into()
    });
    assert_rejected(&gtfs.build(), "exception_type must be 1 or 2");
}

#[test]
fn rejects_an_oversized_row() {
    let gtfs =
        GtfsBuilder::new().edit_file("stops.txt", |text| text.to_owned() + &",".repeat(100_000));
    assert_rejected(&gtfs.build(), "a row exceeds");
}

#[test]
fn rejects_a_file_that_expands_beyond_its_limit() {
    let row = format!("extra,99,{},,704,\n", "x".repeat(10_000));
    let gtfs =
        GtfsBuilder::new().edit_file("routes.txt", |text| text.to_owned() + &row.repeat(200));
    assert_rejected(&gtfs.build(), "routes.txt: expands to more than");
}

#[test]
fn rejects_tram_directions_of_different_lengths() {
    let gtfs =
        GtfsBuilder::new().edit_file("stops.txt", |text| text.replace("1302,1302", "other,other"));
    assert_rejected(&gtfs.build(), "6 southbound and 5 northbound platforms");
}

#[test]
fn rejects_a_feed_without_buses() {
    let gtfs = GtfsBuilder::new().edit_file("routes.txt", |text| text.replace(",704,", ",2,"));
    assert_rejected(&gtfs.build(), "no bus trip");
}
