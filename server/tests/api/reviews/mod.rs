mod fixture;
mod lists;
mod ratings;
mod write;
