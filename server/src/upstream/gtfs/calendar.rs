//! Reads the dates of each service from `calendar.txt` and `calendar_dates.txt`.

use std::collections::{BTreeSet, HashMap};

use anyhow::{Context, bail, ensure};
use chrono::{Datelike, Days, NaiveDate};

use super::Service;
use super::table::Column::Required;
use super::table::{Archive, IndexedRows, MEGABYTE, Table, parse_flag};

/// Limits the expansion of an open-ended date range. Each weekly import moves the horizon.
const MAX_DAYS_AHEAD: Days = Days::new(366);
const MAX_RANGE_DAYS: Days = Days::new(500);

const CALENDAR: Table<10> = Table {
    file_name: "calendar.txt",
    columns: [
        Required("service_id"),
        Required("start_date"),
        Required("end_date"),
        Required("monday"),
        Required("tuesday"),
        Required("wednesday"),
        Required("thursday"),
        Required("friday"),
        Required("saturday"),
        Required("sunday"),
    ],
    max_rows: 6_000,
    max_bytes: MEGABYTE,
};
const CALENDAR_DATES: Table<3> = Table {
    file_name: "calendar_dates.txt",
    columns: [
        Required("service_id"),
        Required("date"),
        Required("exception_type"),
    ],
    max_rows: 200_000,
    max_bytes: 8 * MEGABYTE,
};

pub fn read_services(
    archive: &mut Archive,
    import_date: NaiveDate,
) -> anyhow::Result<IndexedRows<Service>> {
    let has_calendar = archive.contains_file(CALENDAR.file_name);
    let has_calendar_dates = archive.contains_file(CALENDAR_DATES.file_name);
    ensure!(
        has_calendar || has_calendar_dates,
        "calendar.txt and calendar_dates.txt are both missing"
    );

    let mut services: HashMap<String, Service> = HashMap::new();
    if has_calendar {
        archive.read_table(&CALENDAR, |[id, start, end, weekday_flags @ ..]| {
            let weekday_flags: Vec<_> = weekday_flags
                .iter()
                .map(|flag| parse_flag("a weekday", flag))
                .collect::<Result<_, _>>()?;
            let end = parse_date(end)?.min(import_date + MAX_DAYS_AHEAD);
            let start = parse_date(start)?.max(end - MAX_RANGE_DAYS);
            let dates: BTreeSet<_> = start
                .iter_days()
                .take_while(|date| *date <= end)
                .filter(|date| weekday_flags[date.weekday().num_days_from_monday() as usize])
                .collect();
            services.entry(id.to_owned()).or_default().dates = dates;
            Ok(())
        })?;
    }
    if has_calendar_dates {
        archive.read_table(&CALENDAR_DATES, |[id, date, exception_type]| {
            let date = parse_date(date)?;
            let service = services.entry(id.to_owned()).or_default();
            match exception_type {
                "1" => {
                    service.dates.insert(date);
                }
                "2" => {
                    service.dates.remove(&date);
                    service.cancelled_dates.push(date);
                }
                _ => bail!("exception_type must be 1 or 2, not {exception_type:?}"),
            }
            Ok(())
        })?;
    }

    let mut rows = IndexedRows::new();
    for (id, service) in services {
        rows.insert(&id, service);
    }
    Ok(rows)
}

pub fn parse_date(text: &str) -> anyhow::Result<NaiveDate> {
    NaiveDate::parse_from_str(text, "%Y%m%d")
        .ok()
        .filter(|_| text.len() == "YYYYMMDD".len())
        .with_context(|| format!("invalid date {text:?}"))
}
