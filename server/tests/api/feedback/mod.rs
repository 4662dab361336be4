//! Feedback from riders and replies from staff.

mod admin;
pub mod client;
mod deletion;
mod faults;
mod inbox;
mod inbox_session;
mod messages;
mod rate_limits;
mod validation;
