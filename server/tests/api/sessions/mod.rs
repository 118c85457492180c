mod cancel;
mod complete;
mod create;
mod list;
mod local_time;
mod update;
