mod delivery;
mod isolation;
mod list;
mod outbox;
mod push_tokens;
