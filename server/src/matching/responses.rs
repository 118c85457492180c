//! Turns the demand keys on a listing into proposals.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use sqlx::PgConnection;

use super::listing::Listing;
use crate::demand::{DemandKey, insert_proposal};

/// A new proposal, with the date of the first session that covers its cell.
pub struct Response {
    pub key: DemandKey,
    pub local_date: NaiveDate,
}

pub async fn create_proposals(
    connection: &mut PgConnection,
    listing: &Listing,
) -> sqlx::Result<Vec<Response>> {
    let mut responses = Vec::new();
    for (key, local_date) in find_covered_keys(listing) {
        if insert_proposal(connection, listing.company_id, listing.activity_id, key).await? {
            responses.push(Response { key, local_date });
        }
    }
    Ok(responses)
}

/// A session answers its own key and its activity's key, provided that it covers that cell.
fn find_covered_keys(listing: &Listing) -> BTreeMap<DemandKey, NaiveDate> {
    let mut first_date_by_key = BTreeMap::new();
    for session in &listing.sessions {
        let keys = [&session.demand_key, &listing.demand_key]
            .into_iter()
            .filter_map(|text| DemandKey::parse(text.as_deref()?));
        for key in keys {
            if key.is_covered_by(
                listing.activity_type,
                listing.meeting_point,
                session.local_date,
            ) {
                first_date_by_key.entry(key).or_insert(session.local_date);
            }
        }
    }
    first_date_by_key
}
