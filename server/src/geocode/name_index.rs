//! Prefix lookup over the primary and alternate names of all towns.

use std::collections::HashMap;
use std::sync::LazyLock;

use super::gazetteer::{TOWNS, Town};

/// Names are grouped by this many leading characters, so that a lookup scans one small bucket.
const BUCKET_KEY_LENGTH: usize = 2;

pub static BUCKETS: LazyLock<HashMap<String, Bucket>> = LazyLock::new(build_buckets);

#[derive(Default)]
pub struct Bucket {
    /// One normalized name a line. A `String` for each would triple the memory use.
    names: String,
    /// One entry for each line of `names`.
    entries: Vec<Entry>,
}

struct Entry {
    town_index: u32,
    is_alternate: bool,
}

pub struct NameMatch {
    pub town: &'static Town,
    pub is_partial: bool,
    pub is_alternate: bool,
}

/// Reduces text to lowercase ASCII letters and digits: `St. Moritz` becomes `stmoritz`.
pub fn normalize_name(name: &str) -> String {
    let mut normalized = deunicode::deunicode_with_tofu(name, "");
    normalized.retain(|character| character.is_ascii_alphanumeric());
    normalized.make_ascii_lowercase();
    normalized
}

/// Every name that starts with the normalized `prefix`. A single character matches only a
/// one-character name.
pub fn find_name_matches(prefix: &str) -> impl Iterator<Item = NameMatch> {
    BUCKETS
        .get(get_bucket_key(prefix))
        .into_iter()
        .flat_map(|bucket| bucket.names.lines().zip(&bucket.entries))
        .filter(move |(name, _)| name.starts_with(prefix))
        .map(move |(name, entry)| NameMatch {
            town: &TOWNS[entry.town_index as usize],
            is_partial: name != prefix,
            is_alternate: entry.is_alternate,
        })
}

fn get_bucket_key(normalized_name: &str) -> &str {
    &normalized_name[..normalized_name.len().min(BUCKET_KEY_LENGTH)]
}

fn build_buckets() -> HashMap<String, Bucket> {
    let mut buckets = HashMap::<String, Bucket>::new();
    for (town_index, town) in (0..).zip(TOWNS.iter()) {
        let alternates = town.alternate_names.split_terminator('|');
        let alternates = alternates.map(|name| (name, true));
        for (name, is_alternate) in alternates.chain([(&*town.name, false)]) {
            let name = normalize_name(name);
            let bucket = buckets.entry(get_bucket_key(&name).to_owned()).or_default();
            bucket.names.push_str(&name);
            bucket.names.push('\n');
            bucket.entries.push(Entry {
                town_index,
                is_alternate,
            });
        }
    }
    buckets
}
