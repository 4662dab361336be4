//! Tests of the real router against mock upstream servers on loopback.
//!
//! All upstream data is synthetic, except in `capture`.

mod capture;
mod feedback;
mod gtfs_import;
mod http;
mod network;
mod network_refresh;
mod process;
mod support;
mod tram_arrivals;
mod tram_failures;
mod tram_reconstruction;
mod upstream_cache;
mod walk;
