//! Tests of the real router against mock upstream servers on loopback.
//!
//! All upstream data is synthetic, except in `capture` and `capture_feeds`.

mod bike_stations;
mod bounds;
mod bus_estimates;
mod bus_failures;
mod capture;
mod capture_feeds;
mod feed_properties;
mod feedback;
mod gtfs_import;
mod http;
mod network;
mod network_refresh;
mod parameters;
mod process;
mod support;
mod timetable;
mod tram_arrivals;
mod tram_continuation;
mod tram_failures;
mod tram_reconstruction;
mod upstream_cache;
mod upstream_faults;
mod walk;
