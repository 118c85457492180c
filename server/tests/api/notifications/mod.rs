mod list;
mod outbox;
mod push_tokens;
