//! Feedback from riders and replies from staff.
