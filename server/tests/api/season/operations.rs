//! The writes that the random mix chooses from. Repeating one in a list raises its weight.

use rand::RngExt;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use serde_json::{Value, json};

use crate::builders::announcements::request_announcement;
use crate::builders::bookings::{get_booking_path, request_booking, request_cancellation};
use crate::builders::sessions::{
    build_daily_repeat, build_session_request, format_local_start, get_session_path,
    request_bulk_cancellation, request_walk_ins,
};
use crate::builders::waitlist::{get_entry_path, request_waitlist_entry};
use crate::support::{TestResponse, TestUser};

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Operation {
    Book,
    ChangePartySize,
    CancelBooking,
    JoinWaitlist,
    LeaveWaitlist,
    AddSeries,
    SetWalkIns,
    SetCapacity,
    MoveSession,
    Announce,
    CancelSeveral,
    CancelFollowing,
}
use Operation::*;

pub const ADVENTURER_OPERATIONS: &[Operation] = &[
    Book,
    Book,
    ChangePartySize,
    CancelBooking,
    JoinWaitlist,
    LeaveWaitlist,
];
pub const ORGANIZER_OPERATIONS: &[Operation] = &[
    AddSeries,
    AddSeries,
    SetWalkIns,
    SetWalkIns,
    SetWalkIns,
    SetWalkIns,
    SetCapacity,
    SetCapacity,
    MoveSession,
    Announce,
    CancelSeveral,
    CancelFollowing,
];

impl Operation {
    /// `sessions` are items of `GET /activities/{id}/sessions`, as `user` sees them. Returns `None`
    /// if the operation has no target among them.
    pub async fn send(
        self,
        user: &TestUser,
        activity: &Value,
        sessions: &[Value],
        random: &mut StdRng,
    ) -> Option<TestResponse> {
        let session = sessions.choose(random);
        let count = random.random_range(1..=3);
        Some(match self {
            Book => request_booking(user, session?, count).await,
            ChangePartySize => {
                let path = get_booking_path(&find_own_booking(sessions)?);
                user.patch(&path, json!({ "participants": count })).await
            }
            CancelBooking => request_cancellation(user, &find_own_booking(sessions)?).await,
            JoinWaitlist => request_waitlist_entry(user, session?, count).await,
            LeaveWaitlist => {
                let entries = user.get("/waitlist").await.expect_items();
                user.delete(&get_entry_path(entries.first()?)).await
            }
            AddSeries => {
                let request = build_session_request(activity, build_daily_repeat(3));
                user.post("/sessions", request).await
            }
            SetWalkIns => request_walk_ins(user, session?, count - 1).await,
            SetCapacity => patch_session(user, session?, json!({ "capacity": count * 2 })).await,
            MoveSession => {
                let local_start = format_local_start(6, &format!("0{}:00", count + 5));
                patch_session(user, session?, json!({ "localStart": local_start })).await
            }
            Announce => request_announcement(user, session?, &format!("Gate {count}")).await,
            CancelSeveral => {
                request_bulk_cancellation(user, &[session?, sessions.last()?], "Gale.").await
            }
            CancelFollowing => {
                let path = format!("{}/cancel", get_session_path(session?));
                user.post(&path, json!({ "includeFollowing": true })).await
            }
        })
    }
}

fn find_own_booking(sessions: &[Value]) -> Option<Value> {
    let session = sessions
        .iter()
        .find(|session| !session["bookingId"].is_null())?;
    Some(json!({ "id": session["bookingId"] }))
}

async fn patch_session(organizer: &TestUser, session: &Value, changes: Value) -> TestResponse {
    organizer.patch(&get_session_path(session), changes).await
}
