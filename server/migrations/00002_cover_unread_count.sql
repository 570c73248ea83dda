-- +goose NO TRANSACTION
-- +goose Up
-- With read_at in the primary key's index, the unread count does not read the table.
-- Replicas keep serving during the build. An interrupted build leaves an invalid index.
DROP INDEX CONCURRENTLY IF EXISTS notifications_covering_key;
CREATE UNIQUE INDEX CONCURRENTLY notifications_covering_key ON notifications (user_id, event_id) INCLUDE (read_at);
-- Requests queue behind a waiting ALTER TABLE, so it fails instead of waiting for a long transaction.
-- +goose StatementBegin
DO $$
BEGIN
    SET LOCAL lock_timeout = '2s';
    ALTER TABLE notifications DROP CONSTRAINT notifications_pkey,
        ADD CONSTRAINT notifications_pkey PRIMARY KEY USING INDEX notifications_covering_key;
END $$;
-- +goose StatementEnd

-- +goose Down
ALTER TABLE notifications DROP CONSTRAINT notifications_pkey, ADD PRIMARY KEY (user_id, event_id);
