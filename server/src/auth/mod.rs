//! Who is calling: tokens, password hashes, and the extractors that state a handler's permission.

mod extractors;
mod keyed_hash;
mod middleware;
mod password;
mod token;

pub use extractors::{Adventurer, AuthenticatedUser, Organizer};
pub use keyed_hash::compute_keyed_hash;
pub use middleware::authenticate;
pub use password::{PasswordHasher, validate_password};
pub use token::{Claims, Role, TokenKeys};
