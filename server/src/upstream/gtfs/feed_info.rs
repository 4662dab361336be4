//! Reads the date of the file, which its licence requires the app to show.

use chrono::NaiveDate;

use super::calendar::parse_date;
use super::table::Column::Optional;
use super::table::{Archive, MEGABYTE, Table};

const FEED_INFO: Table<1> = Table {
    file_name: "feed_info.txt",
    columns: [Optional("feed_start_date")],
    max_rows: 100,
    max_bytes: MEGABYTE,
};

/// `None` when the optional file or date is missing or invalid, which does not affect the network.
pub fn read_start_date(archive: &mut Archive) -> Option<NaiveDate> {
    let mut start_date = None;
    archive
        .read_table(&FEED_INFO, |[text]| {
            start_date = Some(parse_date(text)?);
            Ok(())
        })
        .inspect_err(|error| tracing::info!("the GTFS file has no start date: {error:#}"))
        .ok()?;
    start_date
}
