use std::fs;
use std::path::Path;

use cierzo_server::walk::StreetGraph;
use tempfile::{NamedTempFile, tempdir};

use crate::get_fixture_path;

#[track_caller]
fn assert_load_error(path: &Path, expected_cause: &str) {
    let error = StreetGraph::load(path).err().expect("the load must fail");
    let message = format!("{error:#}");
    assert!(message.contains(path.to_str().unwrap()), "{message}");
    assert!(message.contains(expected_cause), "{message}");
}

#[test]
fn reports_a_missing_file() {
    let directory = tempdir().unwrap();

    assert_load_error(&directory.path().join("missing.osm.pbf"), "No such file");
}

#[test]
fn reports_an_empty_file() {
    assert_load_error(NamedTempFile::new().unwrap().path(), "the file is empty");
}

#[test]
fn reports_a_truncated_file() {
    let bytes = fs::read(get_fixture_path("fixture.osm.pbf")).unwrap();
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, &bytes[..bytes.len() - 20]).unwrap();

    assert_load_error(file.path(), "not valid OpenStreetMap PBF");
}

#[test]
fn reports_a_file_in_xml_format() {
    assert_load_error(
        &get_fixture_path("fixture.osm"),
        "not valid OpenStreetMap PBF",
    );
}

#[test]
fn reports_an_extract_of_another_region() {
    assert_load_error(
        &get_fixture_path("other_region.osm.pbf"),
        "no walkable way inside Zaragoza",
    );
}
