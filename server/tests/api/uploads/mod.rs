mod cleanup;
mod encoding;
mod limits;
mod serving;
