//! Tests of the pedestrian router through its public interface.

mod capture;
mod loading;
mod routing;

use std::path::{Path, PathBuf};

fn get_fixture_path(file_name: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("tests/walk")
        .join(file_name)
}
