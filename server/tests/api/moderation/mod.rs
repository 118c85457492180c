mod blocks;
mod hidden_listings;
mod hidden_reviews;
mod reports;

use crate::support::TestUser;

/// Returns the number of results and the number of pins that Explore shows `user` around Bergen.
async fn count_explore_results(user: &TestUser) -> (usize, usize) {
    let results = user.get("/activities?lat=60.39&lng=5.32").await;
    let pins = user.get("/activities/pins?lat=60.39&lng=5.32").await;
    (results.expect_items().len(), pins.expect_items().len())
}
