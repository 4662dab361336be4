//! Server of the Cierzo app.

pub mod allocator;
pub mod bike;
pub mod bus;
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod feedback;
pub mod geography;
pub mod network;
pub mod prepared_response;
pub mod routes;
pub mod server;
pub mod state;
pub mod text;
pub mod timetable;
pub mod tram;
pub mod upstream;
pub mod walk;
pub mod walk_service;
