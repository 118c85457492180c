//! Settings, read from the environment and validated at start. `serve --help` lists them.

use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use actix_web::http::Uri;
use clap::{Parser, value_parser};
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;

const MIN_JWT_SECRET_BYTES: usize = 32;

#[derive(Clone, Parser)]
pub struct Config {
    /// The PostgreSQL database, such as postgres://localhost:5432/wildweek.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: PgConnectOptions,

    /// The size of this instance's connection pool.
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u32).range(4..))]
    pub database_max_connections: u32,

    /// When a request ends with 503. The default is below the 15 seconds that the app waits.
    #[arg(long, env, default_value_t = 12, value_parser = value_parser!(u64).range(1..=120))]
    pub request_timeout_seconds: u64,

    /// At least 32 random bytes. Changing it invalidates every token and reset code.
    #[arg(long, env, hide_env_values = true, value_parser = parse_jwt_secret)]
    pub jwt_secret: String,

    /// The mail server: smtps://user:password@host, or smtp://host?tls=required for STARTTLS.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// The sender of every email, such as "Wildweek <hello@example.com>".
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// The IP address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// The address at which phones reach this server. Photo URLs start with it.
    #[arg(long, env, default_value = "http://127.0.0.1:8080", value_parser = parse_http_url)]
    pub public_url: String,

    /// Where photos are stored. Several instances must share it.
    #[arg(long, env, default_value = "uploads")]
    pub upload_directory: PathBuf,

    /// Registrations, failed logins and reset requests allowed per client address, each.
    #[arg(long, env, default_value = "20")]
    pub auth_rate_limit_per_minute: NonZeroU32,

    /// The number of reverse proxies that append to X-Forwarded-For. With 0 the header is ignored.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Comma-separated browser origins that may call the API. The phone app needs none.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_http_url)]
    pub cors_allowed_origins: Vec<String>,

    /// The bcrypt work factor. Values below 10 are for tests only.
    #[arg(long, env, default_value_t = 12, value_parser = value_parser!(u32).range(4..=16))]
    pub bcrypt_cost: u32,

    /// When demand is recomputed: a cron expression of six fields, seconds first.
    #[arg(long, env, default_value = "0 0 * * * *")]
    pub demand_schedule: String,
}

fn parse_jwt_secret(secret: &str) -> Result<String, String> {
    if secret.len() < MIN_JWT_SECRET_BYTES {
        return Err(format!(
            "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes"
        ));
    }
    Ok(secret.to_owned())
}

/// Returns `url` without a trailing slash.
fn parse_http_url(url: &str) -> Result<String, String> {
    let uri = url.parse::<Uri>().map_err(|error| error.to_string())?;
    match uri.scheme_str() {
        Some("http" | "https") => Ok(url.trim_end_matches('/').to_owned()),
        _ => Err("expected an http:// or https:// URL".to_owned()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn short_jwt_secret_is_rejected() {
        assert!(parse_jwt_secret(&"x".repeat(31)).is_err());
    }

    #[test]
    fn url_loses_its_trailing_slash() {
        assert_eq!(
            parse_http_url("https://example.com/").unwrap(),
            "https://example.com"
        );
    }

    #[test]
    fn url_without_scheme_is_rejected() {
        assert!(parse_http_url("example.com:8080").is_err());
    }
}
