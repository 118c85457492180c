use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

/// Hashes a guessable `value`, so that it cannot be recovered from the database without `secret`.
/// Equal values with a different `purpose` get unrelated hashes.
pub fn compute_keyed_hash(secret: &str, purpose: &str, value: &str) -> Vec<u8> {
    let mut mac =
        Hmac::<Sha256>::new_from_slice(secret.as_bytes()).expect("HMAC takes any key length");
    mac.update(format!("{purpose}:{value}").as_bytes());
    mac.finalize().into_bytes().to_vec()
}
