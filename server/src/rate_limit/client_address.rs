use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv6Addr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;

use crate::error::ApiError;
use crate::state::AppState;

/// The caller's IPv4 address or IPv6 /64 network.
#[derive(Clone, Copy)]
pub struct ClientAddress(pub IpAddr);

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_address(request).map(|address| Self(truncate_to_network(address))))
    }
}

fn get_address(request: &HttpRequest) -> Result<IpAddr, ApiError> {
    let state = request
        .app_data::<Data<AppState>>()
        .context("AppState is not in app_data")?;
    let peer_address = request
        .peer_addr()
        .context("request has no peer_addr")?
        .ip();
    Ok(get_forwarded_address(request, state.config.trusted_proxy_count).unwrap_or(peer_address))
}

/// Each proxy appends the address of its peer, so only the last `trusted_proxy_count` entries are
/// reliable. The client can write anything before them.
fn get_forwarded_address(request: &HttpRequest, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entries: Vec<&[u8]> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|header| header.as_bytes().split(|&byte| byte == b','))
        .collect();
    let entry = entries.get(entries.len().checked_sub(trusted_proxy_count)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

/// One IPv6 subscriber controls a whole /64.
fn truncate_to_network(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into(),
        address => address,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn truncate_text(address: &str) -> String {
        truncate_to_network(address.parse().unwrap()).to_string()
    }

    #[test]
    fn ipv6_address_is_truncated_to_its_network() {
        assert_eq!(truncate_text("2001:db8:1:2:3:4:5:6"), "2001:db8:1:2::");
    }

    #[test]
    fn ipv4_mapped_address_keeps_every_bit() {
        assert_eq!(truncate_text("::ffff:192.0.2.7"), "192.0.2.7");
    }
}
