//! Server of the Cierzo app.

pub mod error;
pub mod network;
pub mod routes;
pub mod tram;
pub mod walk;
