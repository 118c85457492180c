pub mod fixture;
mod lists;
mod ratings;
mod replies;
mod write;
