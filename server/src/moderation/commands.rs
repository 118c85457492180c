use anyhow::Context;
use clap::Subcommand;
use uuid::Uuid;

use super::content::{Content, ContentType, Target};
use super::hiding::set_hidden;
use super::report_queue::{format_open_reports, resolve_report, resolve_target_reports};
use crate::mail::Email;
use crate::matching::{ListingEvent, run_matching};
use crate::state::AppState;

#[derive(Subcommand)]
pub enum ModerationCommand {
    /// Print the open reports, oldest first.
    ListReports {
        #[arg(long, default_value_t = 100)]
        limit: u32,
    },
    /// Close a report and leave the content as it is.
    ResolveReport { id: Uuid },
    /// Hide content from everyone but its owner, close its reports and email the owner.
    Hide(Target),
    /// Show hidden content again and email the owner.
    Restore(Target),
    /// Delete the Organizer's reply to a review, and close that review's reports.
    DeleteReply { review_id: Uuid },
}

/// Returns the text to print.
pub async fn run_command(state: &AppState, command: ModerationCommand) -> anyhow::Result<String> {
    match command {
        ModerationCommand::ListReports { limit } => format_open_reports(&state.pool, limit).await,
        ModerationCommand::ResolveReport { id } => {
            resolve_report(&state.pool, id).await?;
            Ok(format!("Report {id} is resolved."))
        }
        ModerationCommand::Hide(target) => change_visibility(state, target, true).await,
        ModerationCommand::Restore(target) => change_visibility(state, target, false).await,
        ModerationCommand::DeleteReply { review_id } => delete_reply(state, review_id).await,
    }
}

async fn delete_reply(state: &AppState, review_id: Uuid) -> anyhow::Result<String> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE reviews SET reply = NULL WHERE id = $1 RETURNING id",
        review_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| format!("no review has the id {review_id}"))?;
    let target = Target {
        content_type: ContentType::Review,
        id: review_id,
    };
    resolve_target_reports(&mut transaction, target).await?;
    transaction.commit().await?;
    Ok(format!("The review {review_id} has no reply now."))
}

async fn change_visibility(
    state: &AppState,
    target: Target,
    is_hidden: bool,
) -> anyhow::Result<String> {
    let mut transaction = state.pool.begin().await?;
    let change = set_hidden(&mut transaction, target, is_hidden).await?;
    transaction.commit().await?;
    // One transaction for all activities would lock availability windows out of order.
    for activity_id in change.republished_activity_ids {
        let mut transaction = state.pool.begin().await?;
        run_matching(&mut transaction, activity_id, ListingEvent::Changed).await?;
        transaction.commit().await?;
    }

    let previous = change.previous_content;
    let subject = format!("The {} {}", target.content_type.get_name(), target.id);
    let visibility = if is_hidden { "hidden" } else { "visible" };
    if previous.is_hidden == is_hidden {
        return Ok(format!("{subject} was already {visibility}."));
    }
    if let Some(email) = build_owner_email(target.content_type, previous, is_hidden) {
        state.mailer.send(email).await.with_context(|| {
            format!("{subject} is now {visibility}, but the email to its owner failed")
        })?;
    }
    Ok(format!("{subject} is now {visibility}."))
}

/// Returns `None` if the owner has deleted their account.
fn build_owner_email(
    content_type: ContentType,
    content: Content,
    is_hidden: bool,
) -> Option<Email> {
    let (name, title) = (content_type.get_name(), content.title);
    let (subject, explanation) = if is_hidden {
        (
            format!("Your {name} has been hidden"),
            "We have hidden it because it breaks Wildweek's terms of use. Only you can see it now. \
             If you think that this is a mistake, reply to this email.",
        )
    } else {
        (
            format!("Your {name} has been restored"),
            "We have taken another look and restored it. There is nothing that you need to do.",
        )
    };
    Some(Email {
        to: content.owner_email?,
        subject,
        body: format!("This is about your {name} on Wildweek: {title}.\n\n{explanation}"),
    })
}
