-- +goose Up
-- Closing an institution also writes several memberships, so both lock them by ascending id.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION update_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM memberships WHERE user_id = NEW.user_id ORDER BY id FOR NO KEY UPDATE;
    UPDATE memberships SET search_name = fold_name(NEW.last_name || ' ' || NEW.first_name) WHERE user_id = NEW.user_id;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- +goose Down
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION update_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memberships SET search_name = fold_name(NEW.last_name || ' ' || NEW.first_name) WHERE user_id = NEW.user_id;
    RETURN NULL;
END $$;
-- +goose StatementEnd
