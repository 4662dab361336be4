//! Streams the CSV files of a GTFS archive within size limits.

use std::collections::HashMap;
use std::io::{Cursor, Read, Take};
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use csv::{Reader, ReaderBuilder, StringRecord};
use zip::ZipArchive;

pub const MEGABYTE: u64 = 1024 * 1024;
/// Includes the CSV reader's read-ahead buffer.
const MAX_ROW_BYTES: u64 = 64 * 1024;

/// A file of the archive and the limits that bound the time and memory spent on it.
pub struct Table<const COLUMN_COUNT: usize> {
    pub file_name: &'static str,
    pub columns: [Column; COLUMN_COUNT],
    pub max_rows: usize,
    /// Size after decompression.
    pub max_bytes: u64,
}

#[derive(Clone, Copy)]
pub enum Column {
    Required(&'static str),
    /// Reads as an empty string when the file lacks it.
    Optional(&'static str),
}

/// The rows of a table and the index of each by its GTFS id.
pub struct IndexedRows<T> {
    pub rows: Vec<T>,
    pub indices: HashMap<Box<str>, usize>,
}

impl<T> IndexedRows<T> {
    pub fn new() -> Self {
        Self {
            rows: Vec::new(),
            indices: HashMap::new(),
        }
    }

    pub fn insert(&mut self, id: &str, row: T) {
        self.indices.insert(id.into(), self.rows.len());
        self.rows.push(row);
    }
}

pub struct Archive<'a>(ZipArchive<Cursor<&'a [u8]>>);

impl<'a> Archive<'a> {
    pub fn open(content: &'a [u8]) -> anyhow::Result<Self> {
        ZipArchive::new(Cursor::new(content))
            .map(Self)
            .context("not a valid ZIP archive")
    }

    pub fn contains_file(&self, file_name: &str) -> bool {
        self.find_file_index(file_name).is_some()
    }

    /// Calls `visit_row` with the trimmed fields of each row, in the order of `table.columns`.
    pub fn read_table<const COLUMN_COUNT: usize>(
        &mut self,
        table: &Table<COLUMN_COUNT>,
        visit_row: impl FnMut([&str; COLUMN_COUNT]) -> anyhow::Result<()>,
    ) -> anyhow::Result<()> {
        let file_name = table.file_name;
        let index = self
            .find_file_index(file_name)
            .with_context(|| format!("{file_name} is missing"))?;
        let file = self.0.by_index(index).context(file_name)?;
        read_rows(file, table, visit_row).context(file_name)
    }

    /// Some publishers enclose the files in a directory.
    fn find_file_index(&self, file_name: &str) -> Option<usize> {
        (0..self.0.len()).find(|index| {
            let path = self.0.name_for_index(*index).and_then(Result::ok);
            path.is_some_and(|path| path.rsplit(['/', '\\']).next() == Some(file_name))
        })
    }
}

fn read_rows<const COLUMN_COUNT: usize>(
    file: impl Read,
    table: &Table<COLUMN_COUNT>,
    mut visit_row: impl FnMut([&str; COLUMN_COUNT]) -> anyhow::Result<()>,
) -> anyhow::Result<()> {
    let mut reader = ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .from_reader(file.take(0));
    let mut record = StringRecord::new();
    ensure!(read_record(&mut reader, &mut record)?, "the file is empty");
    let column_indices = find_column_indices(&record, &table.columns)?;

    let mut row_count = 0;
    while read_record(&mut reader, &mut record)? {
        row_count += 1;
        ensure!(
            row_count <= table.max_rows,
            "more than {} rows",
            table.max_rows
        );
        ensure!(
            reader.position().byte() <= table.max_bytes,
            "expands to more than {} bytes",
            table.max_bytes
        );
        let fields = column_indices.map(|index| {
            index
                .and_then(|index| record.get(index))
                .unwrap_or("")
                .trim_ascii()
        });
        if fields.iter().any(|field| !field.is_empty()) {
            visit_row(fields).with_context(|| format!("row {row_count}"))?;
        }
    }
    Ok(())
}

/// Renews the read limit for each record, so that a file without line ends is never buffered whole.
fn read_record(
    reader: &mut Reader<Take<impl Read>>,
    record: &mut StringRecord,
) -> anyhow::Result<bool> {
    reader.get_mut().set_limit(MAX_ROW_BYTES);
    let has_record = reader.read_record(record)?;
    ensure!(
        reader.get_ref().limit() > 0,
        "a row exceeds {MAX_ROW_BYTES} bytes"
    );
    Ok(has_record)
}

fn find_column_indices<const COLUMN_COUNT: usize>(
    header: &StringRecord,
    columns: &[Column; COLUMN_COUNT],
) -> anyhow::Result<[Option<usize>; COLUMN_COUNT]> {
    let mut indices = [None; COLUMN_COUNT];
    for (index, column) in indices.iter_mut().zip(columns) {
        let (Column::Required(name) | Column::Optional(name)) = column;
        *index = header
            .iter()
            .position(|field| field.trim().eq_ignore_ascii_case(name));
        ensure!(
            index.is_some() || matches!(column, Column::Optional(_)),
            "column {name} is missing"
        );
    }
    Ok(indices)
}

pub fn parse_field<T: FromStr>(column_name: &str, text: &str) -> anyhow::Result<T> {
    text.parse()
        .map_err(|_| anyhow!("invalid {column_name} {text:?}"))
}

pub fn parse_flag(column_name: &str, text: &str) -> anyhow::Result<bool> {
    ensure!(
        matches!(text, "0" | "1"),
        "{column_name} must be 0 or 1, not {text:?}"
    );
    Ok(text == "1")
}
