//! Server of the Cierzo app.

pub mod walk;
