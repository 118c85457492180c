mod matches;
mod windows;
