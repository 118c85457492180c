use async_trait::async_trait;
use uuid::Uuid;

/// The boundary to a push provider.
#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(
        &self,
        user_id: Uuid,
        title: &str,
        body: &str,
        target_id: Uuid,
    ) -> anyhow::Result<()>;
}

/// The sender of a deployment without a push provider. It logs the push and delivers nothing.
pub struct LoggingPushSender;

#[async_trait]
impl PushSender for LoggingPushSender {
    async fn send(
        &self,
        user_id: Uuid,
        _title: &str,
        _body: &str,
        target_id: Uuid,
    ) -> anyhow::Result<()> {
        tracing::debug!(%user_id, %target_id, "push not delivered: no push provider");
        Ok(())
    }
}
