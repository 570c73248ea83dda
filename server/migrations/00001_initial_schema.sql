-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE institutions (
    id           uuid PRIMARY KEY,
    name         text NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('hospital', 'clinic', 'nursing_home', 'other')),
    sector       text NOT NULL CHECK (sector IN ('public', 'private')),
    address      text NOT NULL,
    lat          double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon          double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    geohash      text NOT NULL,
    time_zone    text NOT NULL,
    phone        text,
    currency     text NOT NULL,
    join_code    text NOT NULL,
    verified_at  timestamptz,
    suspended_at timestamptz,
    closed_at    timestamptz,
    created_at   timestamptz NOT NULL
);
CREATE UNIQUE INDEX institutions_join_code_key ON institutions (join_code);
CREATE INDEX institutions_listed_idx ON institutions (lat, lon) WHERE suspended_at IS NULL AND closed_at IS NULL;

CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    role                  text NOT NULL CHECK (role IN ('professional', 'manager')),
    email                 text NOT NULL,
    password_hash         text NOT NULL,
    locale                text NOT NULL CHECK (locale IN ('en', 'fr')),
    time_zone             text NOT NULL,
    push_enabled          boolean NOT NULL,
    display_name          text,
    institution_id        uuid REFERENCES institutions,
    quiet_start_minute    integer CHECK (quiet_start_minute BETWEEN 0 AND 1439),
    quiet_end_minute      integer CHECK (quiet_end_minute BETWEEN 0 AND 1439),
    mail_urgent_offers    boolean NOT NULL DEFAULT false,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL,
    CHECK (institution_id IS NULL OR role = 'manager'),
    CHECK ((quiet_start_minute IS NULL) = (quiet_end_minute IS NULL))
);
-- An index, because updating a column with a unique constraint takes a stronger row lock.
CREATE UNIQUE INDEX users_email_key ON users (lower(email)) WHERE deletion_requested_at IS NULL;
CREATE INDEX users_institution_idx ON users (institution_id) WHERE institution_id IS NOT NULL;
CREATE INDEX users_deletion_idx ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL,
    push_id    text NOT NULL,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);

CREATE TABLE password_resets (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE mail_outbox (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    message         bytea NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX mail_outbox_due_idx ON mail_outbox (expires_at, id, next_attempt_at);

CREATE TABLE invitations (
    code_hash      bytea PRIMARY KEY,
    institution_id uuid NOT NULL REFERENCES institutions,
    created_by     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX invitations_creator_idx ON invitations (created_by);

CREATE TABLE profiles (
    user_id          uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    first_name       text NOT NULL,
    last_name        text NOT NULL,
    profession       text NOT NULL CHECK (profession IN ('nurse', 'nursing_assistant', 'other')),
    profession_other text,
    phone            text NOT NULL,
    licence_number   text NOT NULL
);

CREATE TABLE documents (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users,
    type              text NOT NULL CHECK (type IN ('id_card', 'diploma', 'licence', 'vaccination', 'other')),
    storage_key       uuid NOT NULL,
    mime              text NOT NULL,
    size_bytes        integer NOT NULL,
    expires_on        date,
    status            text NOT NULL CHECK (status IN ('uploading', 'uploaded', 'failed')),
    -- The validity of which the owner was last notified.
    notified_validity text NOT NULL DEFAULT 'valid' CHECK (notified_validity IN ('valid', 'expiring', 'expired')),
    created_at        timestamptz NOT NULL
);
CREATE INDEX documents_user_idx ON documents (user_id, expires_on);
CREATE INDEX documents_expiry_idx ON documents (expires_on) WHERE notified_validity <> 'expired' AND expires_on IS NOT NULL;
CREATE INDEX documents_uploading_idx ON documents (storage_key) WHERE status = 'uploading';

-- A document is valid through expires_on in its owner's time zone, and expiring from 30 days before.
-- +goose StatementBegin
CREATE FUNCTION get_document_validity(expires_on date, time_zone text, instant timestamptz) RETURNS text
LANGUAGE plpgsql STABLE AS $$
DECLARE
    today date;
BEGIN
    IF expires_on IS NULL THEN
        RETURN 'valid';
    END IF;
    BEGIN
        today := instant AT TIME ZONE time_zone;
    EXCEPTION WHEN invalid_parameter_value THEN
        -- PostgreSQL may lack a zone that Go knows, and one account must not fail a query over many.
        today := instant AT TIME ZONE 'UTC';
    END;
    RETURN CASE WHEN expires_on < today THEN 'expired' WHEN expires_on <= today + 30 THEN 'expiring' ELSE 'valid' END;
END $$;
-- +goose StatementEnd

-- Keys in the file store that no stored document owns: uploads in progress, and deleted documents.
CREATE TABLE unreferenced_files (
    storage_key  uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL
);

CREATE TABLE document_accesses (
    id             uuid PRIMARY KEY,
    owner_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    institution_id uuid NOT NULL REFERENCES institutions,
    document_id    uuid REFERENCES documents ON DELETE SET NULL,
    document_type  text NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX document_accesses_owner_idx ON document_accesses (owner_id, created_at, id);
CREATE INDEX document_accesses_document_idx ON document_accesses (document_id);

CREATE TABLE memberships (
    id             uuid PRIMARY KEY,
    institution_id uuid NOT NULL REFERENCES institutions,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status         text NOT NULL CHECK (status IN ('pending', 'accepted', 'refused', 'left')),
    via            text NOT NULL CHECK (via IN ('code', 'nearby')),
    refusal_reason text,
    muted          boolean NOT NULL DEFAULT false,
    -- The highest number of a pair is its current membership; created_at can tie.
    request_number bigint GENERATED ALWAYS AS IDENTITY,
    -- The profile's folded name, copied by the triggers below so that one index orders the members.
    search_name    text NOT NULL DEFAULT '',
    created_at     timestamptz NOT NULL,
    decided_at     timestamptz
);
CREATE UNIQUE INDEX memberships_active_key ON memberships (institution_id, user_id) WHERE status IN ('pending', 'accepted');
CREATE INDEX memberships_user_idx ON memberships (user_id, institution_id);
CREATE INDEX memberships_institution_idx ON memberships (institution_id, status, created_at, id);
CREATE INDEX memberships_history_idx ON memberships (institution_id, created_at, id);
CREATE INDEX memberships_name_idx ON memberships (institution_id, search_name, id) WHERE status = 'accepted';

-- +goose StatementBegin
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql STABLE AS $$
    SELECT translate(lower(unaccent(name)), '-''', '  ')
$$;

CREATE FUNCTION set_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_name := coalesce(
        (SELECT fold_name(last_name || ' ' || first_name) FROM profiles WHERE user_id = NEW.user_id), '');
    RETURN NEW;
END $$;

CREATE FUNCTION update_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memberships SET search_name = fold_name(NEW.last_name || ' ' || NEW.first_name) WHERE user_id = NEW.user_id;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER memberships_search_name BEFORE INSERT ON memberships
    FOR EACH ROW EXECUTE FUNCTION set_search_name();
CREATE TRIGGER profiles_search_name AFTER INSERT OR UPDATE OF first_name, last_name ON profiles
    FOR EACH ROW EXECUTE FUNCTION update_search_names();

CREATE TABLE unavailable_days (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    day     date NOT NULL,
    PRIMARY KEY (user_id, day)
);

CREATE TABLE calendar_feeds (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE offers (
    id                  uuid PRIMARY KEY,
    institution_id      uuid NOT NULL REFERENCES institutions,
    series_id           uuid,
    department          text NOT NULL,
    type                text NOT NULL CHECK (type IN ('replacement', 'one_off', 'overtime')),
    profession          text NOT NULL CHECK (profession IN ('nurse', 'nursing_assistant', 'other')),
    starts_at           timestamptz NOT NULL,
    ends_at             timestamptz NOT NULL,
    seats               integer NOT NULL CHECK (seats BETWEEN 1 AND 20),
    filled              integer NOT NULL,
    notes               text,
    status              text NOT NULL CHECK (status IN ('draft', 'open', 'filled', 'cancelled', 'past')),
    instant_booking     boolean NOT NULL DEFAULT false,
    break_minutes       integer NOT NULL DEFAULT 0,
    hourly_rate_cents   integer,
    -- The institution's currency when the rate was set.
    currency            text NOT NULL,
    unfilled_alert_sent boolean NOT NULL DEFAULT false,
    created_at          timestamptz NOT NULL,
    CONSTRAINT offers_filled_check CHECK (filled BETWEEN 0 AND seats),
    CONSTRAINT offers_duration_check CHECK (ends_at - starts_at BETWEEN interval '1 hour' AND interval '24 hours')
);
CREATE INDEX offers_feed_idx ON offers (institution_id, profession, starts_at, id) WHERE status = 'open';
CREATE INDEX offers_institution_idx ON offers (institution_id, status, starts_at, id);
CREATE INDEX offers_recent_idx ON offers (institution_id, created_at) INCLUDE (id, department, profession, starts_at)
    WHERE status <> 'draft';
CREATE INDEX offers_live_idx ON offers (starts_at) WHERE status IN ('open', 'filled');
CREATE INDEX offers_series_idx ON offers (series_id) WHERE series_id IS NOT NULL;

CREATE TABLE applications (
    id             uuid PRIMARY KEY,
    offer_id       uuid NOT NULL REFERENCES offers,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status         text NOT NULL CHECK (status IN ('applied', 'withdrawn', 'selected', 'not_selected', 'cancelled')),
    -- Copies of the offer's times, for the exclusion constraint and the schedule's index.
    starts_at      timestamptz NOT NULL,
    ends_at        timestamptz NOT NULL,
    -- Whether a manager has released this professional from this offer.
    released       boolean NOT NULL DEFAULT false,
    has_timesheet  boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL,
    decided_at     timestamptz,
    CONSTRAINT applications_offer_user_key UNIQUE (offer_id, user_id),
    CONSTRAINT applications_no_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status = 'selected')
);
CREATE INDEX applications_schedule_idx ON applications (user_id, starts_at, id);
CREATE INDEX applications_timesheet_due_idx ON applications (ends_at) WHERE status = 'selected' AND NOT has_timesheet;

CREATE TABLE offer_history_entries (
    id              uuid PRIMARY KEY,
    offer_id        uuid NOT NULL REFERENCES offers,
    action          text NOT NULL,
    manager_id      uuid REFERENCES users ON DELETE SET NULL,
    professional_id uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX offer_history_entries_offer_idx ON offer_history_entries (offer_id, id);
CREATE INDEX offer_history_entries_manager_idx ON offer_history_entries (manager_id) WHERE manager_id IS NOT NULL;
CREATE INDEX offer_history_entries_professional_idx ON offer_history_entries (professional_id) WHERE professional_id IS NOT NULL;

CREATE TABLE timesheets (
    id                uuid PRIMARY KEY,
    offer_id          uuid NOT NULL REFERENCES offers,
    institution_id    uuid NOT NULL REFERENCES institutions,
    -- Null once the account is purged: approved hours remain without a name.
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    status            text NOT NULL CHECK (status IN ('pending', 'approved', 'no_show')),
    starts_at         timestamptz NOT NULL,
    ends_at           timestamptz NOT NULL,
    break_minutes     integer NOT NULL,
    corrected_by      text CHECK (corrected_by IN ('professional', 'manager')),
    decided_by        uuid REFERENCES users ON DELETE SET NULL,
    decided_at        timestamptz,
    version           integer NOT NULL,
    updated_at        timestamptz NOT NULL,
    CONSTRAINT timesheets_offer_user_key UNIQUE (offer_id, user_id),
    CHECK (ends_at > starts_at)
);
CREATE INDEX timesheets_institution_idx ON timesheets (institution_id, starts_at, id);
CREATE INDEX timesheets_pending_idx ON timesheets (institution_id, starts_at) WHERE status = 'pending';
CREATE INDEX timesheets_user_idx ON timesheets (user_id, starts_at, id);
CREATE INDEX timesheets_decider_idx ON timesheets (decided_by) WHERE decided_by IS NOT NULL;

CREATE TABLE notifications (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A time-ordered UUID that all recipients of one event share; the API's notification id.
    event_id        uuid NOT NULL,
    type            text NOT NULL,
    parameters      jsonb NOT NULL,
    -- The professional whom a manager's notification names. The name is joined when it is read.
    subject_user_id uuid REFERENCES users ON DELETE SET NULL,
    silent          boolean NOT NULL,
    mail_due_at     timestamptz,
    created_at      timestamptz NOT NULL,
    read_at         timestamptz,
    PRIMARY KEY (user_id, event_id)
);
CREATE INDEX notifications_event_idx ON notifications (event_id);
CREATE INDEX notifications_subject_idx ON notifications (subject_user_id) WHERE subject_user_id IS NOT NULL;
CREATE INDEX notifications_mail_due_idx ON notifications (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- +goose Down
DROP TABLE notifications, timesheets, offer_history_entries, applications, offers, calendar_feeds,
    unavailable_days, memberships, document_accesses, unreferenced_files, documents, profiles, invitations, mail_outbox,
    rate_limits, password_resets, device_tokens, sessions, users, institutions;
DROP FUNCTION get_document_validity, fold_name, set_search_name, update_search_names;
