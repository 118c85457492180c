use std::time::Duration;

use anyhow::{Context, anyhow};
use askama::Template;
use async_trait::async_trait;
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

/// Covers the whole exchange. lettre's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(15);

/// `body` is plain text with blank lines between paragraphs. The template is its HTML form.
#[derive(Clone, Debug, Template)]
#[template(path = "email.html")]
pub struct Email {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, email: Email) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("invalid SMTP_URL")?
            .build();
        Ok(Self { transport, from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        let html = email.render()?;
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, email.to.parse()?))
            .message_id(None)
            .subject(email.subject)
            .multipart(MultiPart::alternative_plain_html(email.body, html))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("SMTP send exceeded SEND_TIMEOUT")?
            .map_err(remove_reply_text)?;
        Ok(())
    }
}

/// A mail server's reply often quotes the recipient's address, which must not reach the log.
fn remove_reply_text(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(code) => anyhow!("SMTP server answered {code}"),
        None if error.is_response() => anyhow!("SMTP server sent a malformed reply"),
        None => error.into(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn html_form_keeps_user_text_as_text() {
        let email = Email {
            to: "ana@example.com".to_owned(),
            subject: "<b>Hike</b>".to_owned(),
            body: "<b>Storm</b>".to_owned(),
        };

        let html = email.render().unwrap();

        assert!(html.contains("Storm") && !html.contains("<b>"), "{html}");
    }
}
