-- +goose Up
-- A shift with a timesheet has ended, so it cannot overlap one that can still be confirmed. Without
-- those shifts, the index that each confirmation searches does not grow with the years.
-- An exclusion constraint cannot be built concurrently: the table is locked for one scan.
-- Requests queue behind a waiting ALTER TABLE, so it fails instead of waiting for a long transaction.
SET LOCAL lock_timeout = '2s';
ALTER TABLE applications DROP CONSTRAINT applications_no_overlap,
    ADD CONSTRAINT applications_no_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status = 'selected' AND NOT has_timesheet);

-- +goose Down
ALTER TABLE applications DROP CONSTRAINT applications_no_overlap,
    ADD CONSTRAINT applications_no_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status = 'selected');
