-- Everything stored about one user, as JSON. Columns are listed so that no hash or key is exported.
SELECT json_build_object(
    'account', (SELECT to_json(item) FROM (
        SELECT users.id, role, email, locale, users.time_zone AS "timeZone", push_enabled AS "pushEnabled",
            display_name AS "displayName", institutions.name AS "institutionName",
            quiet_start_minute AS "quietStartMinute", quiet_end_minute AS "quietEndMinute",
            mail_urgent_offers AS "mailUrgentOffers", users.created_at AS "createdAt",
            (SELECT created_at FROM calendar_feeds WHERE user_id = users.id) AS "calendarFeedCreatedAt"
        FROM users LEFT JOIN institutions ON institutions.id = institution_id
        WHERE users.id = @userID) item),
    'profile', (SELECT to_json(item) FROM (
        SELECT first_name AS "firstName", last_name AS "lastName", profession,
            profession_other AS "professionOther", phone, licence_number AS "licenceNumber"
        FROM profiles WHERE user_id = @userID) item),
    'sessions', ARRAY(SELECT to_json(item) FROM (
        SELECT created_at AS "createdAt", platform, push_id AS "pushId"
        FROM sessions LEFT JOIN device_tokens ON session_id = id
        WHERE sessions.user_id = @userID ORDER BY created_at) item),
    'documentAccesses', ARRAY(SELECT to_json(item) FROM (
        SELECT name AS "institutionName", document_type AS "documentType", accesses.created_at AS "createdAt"
        FROM document_accesses accesses JOIN institutions ON institutions.id = institution_id
        WHERE owner_id = @userID ORDER BY accesses.created_at) item),
    'memberships', ARRAY(SELECT to_json(item) FROM (
        SELECT name AS "institutionName", status, via, refusal_reason AS "refusalReason", muted,
            memberships.created_at AS "createdAt", decided_at AS "decidedAt"
        FROM memberships JOIN institutions ON institutions.id = institution_id
        WHERE user_id = @userID ORDER BY memberships.created_at) item),
    'applications', ARRAY(SELECT to_json(item) FROM (
        SELECT name AS "institutionName", department, type, offers.starts_at AS "start", offers.ends_at AS "end",
            applications.status, applications.created_at AS "createdAt", decided_at AS "decidedAt"
        FROM applications JOIN offers ON offers.id = offer_id JOIN institutions ON institutions.id = institution_id
        WHERE user_id = @userID ORDER BY offers.starts_at) item),
    'timesheets', ARRAY(SELECT to_json(item) FROM (
        SELECT name AS "institutionName", status, starts_at AS "start", ends_at AS "end",
            break_minutes AS "breakMinutes", decided_at AS "decidedAt"
        FROM timesheets JOIN institutions ON institutions.id = institution_id
        WHERE user_id = @userID ORDER BY starts_at) item),
    'unavailableDates', ARRAY(SELECT day FROM unavailable_days WHERE user_id = @userID ORDER BY day),
    'offerHistory', ARRAY(SELECT to_json(item) FROM (
        SELECT action, department, starts_at AS "start", entries.created_at AS "createdAt"
        FROM offer_history_entries entries JOIN offers ON offers.id = offer_id
        WHERE manager_id = @userID OR professional_id = @userID ORDER BY entries.id) item),
    'notifications', ARRAY(SELECT to_json(item) FROM (
        SELECT type, parameters, created_at AS "createdAt", read_at AS "readAt"
        FROM notifications WHERE user_id = @userID ORDER BY event_id) item)
)
