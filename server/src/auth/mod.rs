//! Who is calling: tokens, password hashes, and the extractors that state a handler's permission.

mod extractors;
mod middleware;
mod password;
mod token;

pub use extractors::{Adventurer, AuthenticatedUser, Organizer};
pub use middleware::authenticate;
pub use password::{PasswordHasher, validate_password};
pub use token::{Claims, Role, TokenKeys};
