openapi: 3.0.3
info:
  title: Wardline API
  version: 1.0.0
  description: >-
    `x-role` names the only role that may call an operation; the other gets 403 `wrong_role`.
    Whatever is not visible to the caller is a 404. Repeating a create request with the same `id`
    returns the first result. A manager gets 409 `institution_required` from an operation that needs
    an institution, and 409 `institution_suspended` while theirs is suspended. A `null` property
    in a request counts as absent, except in a PATCH, where it is a 422.
security:
  - bearerAuth: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [accounts]
      summary: Create an account
      description: >-
        409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signin:
    post:
      operationId: signIn
      tags: [accounts]
      summary: Create a session
      description: >-
        401 `invalid_credentials`, for an unknown address too; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signout:
    post:
      operationId: signOut
      tags: [accounts]
      summary: Revoke the current session
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      tags: [accounts]
      summary: Mail a reset code
      description: >-
        The response is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForgotPasswordRequest' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /auth/reset:
    post:
      operationId: resetPassword
      tags: [accounts]
      summary: Set a password with a reset code and revoke every session
      description: >-
        422 `invalid_reset_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetPasswordRequest' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getMe
      tags: [accounts]
      summary: Read the caller's account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      tags: [accounts]
      summary: Update the caller's account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMe
      tags: [accounts]
      summary: Request the deletion of the caller's account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deletion' }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: changePassword
      tags: [accounts]
      summary: Change the password and revoke every other session
      description: >-
        A wrong `currentPassword` is the field error `incorrect_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /me/device-token:
    put:
      operationId: saveDeviceToken
      tags: [accounts]
      summary: Register the session's device
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /me/badges:
    get:
      operationId: getBadges
      tags: [accounts]
      summary: Count what waits for the caller
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badges' }
        default: { $ref: '#/components/responses/Problem' }
  /me/export:
    get:
      operationId: exportMyData
      tags: [accounts]
      summary: Download the account's data and documents
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            'application/zip':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /me/alert-preferences:
    get:
      operationId: getAlertPreferences
      tags: [availability]
      summary: Read the new-offer alert preferences
      x-role: professional
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPreferences' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveAlertPreferences
      tags: [availability]
      summary: Replace the new-offer alert preferences
      x-role: professional
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertPreferences' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPreferences' }
        default: { $ref: '#/components/responses/Problem' }
  /me/unavailability:
    put:
      operationId: setUnavailability
      tags: [availability]
      summary: Mark or clear a range of unavailable days
      x-role: professional
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnavailabilityRequest' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /me/calendar-feed:
    get:
      operationId: getCalendarFeed
      tags: [calendar]
      summary: Read the state of the calendar subscription
      x-role: professional
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeedState' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCalendarFeed
      tags: [calendar]
      summary: Create a subscription address and revoke the previous one
      x-role: professional
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeCalendarFeed
      tags: [calendar]
      summary: Revoke the subscription address
      x-role: professional
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /calendar-feeds/{token}:
    get:
      operationId: downloadCalendar
      tags: [calendar]
      summary: Read the confirmed shifts as iCalendar
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            'text/calendar':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /me/document-accesses:
    get:
      operationId: listDocumentAccesses
      tags: [documents]
      summary: List managers' reads of the caller's documents, latest first
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentAccessList' }
        default: { $ref: '#/components/responses/Problem' }
  /profile:
    get:
      operationId: getProfile
      tags: [profiles]
      summary: Read the caller's profile
      description: >-
        404 until the profile is saved.
      x-role: professional
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveProfile
      tags: [profiles]
      summary: Save the caller's profile
      description: >-
        409 `has_active_applications` for a change of profession.
      x-role: professional
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /documents:
    get:
      operationId: listDocuments
      tags: [documents]
      summary: List the caller's documents
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadDocument
      tags: [documents]
      summary: Upload a PDF, JPEG or PNG document
      description: >-
        Parts may come in any order. 413 `document_too_large`, 415 `unsupported_file_type`, 409
        `document_limit_reached`. After a 503 the document is `failed`, and a request with its `id`
        retries it.
      x-role: professional
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DocumentUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}:
    get:
      operationId: downloadDocument
      tags: [documents]
      summary: Read a document's bytes
      description: >-
        For the owner and for managers of an institution where the owner's membership is pending or
        accepted. A manager's read is recorded.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDocument
      tags: [documents]
      summary: Delete a document
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /institutions:
    post:
      operationId: createInstitution
      tags: [institutions]
      summary: Register the caller's institution
      description: >-
        409 `institution_exists` if the caller already manages one.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateInstitutionRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Institution' }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/nearby:
    get:
      operationId: listNearbyInstitutions
      tags: [institutions]
      summary: List institutions by ascending distance
      x-role: professional
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: radius, in: query, required: true, schema: { type: number, format: double, minimum: 1, maximum: 50, description: Kilometres } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstitutionList' }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/by-code/{code}:
    get:
      operationId: getInstitutionByCode
      tags: [institutions]
      summary: Find an institution by its join code
      description: >-
        Case and spaces are ignored. 404 `unknown_join_code`, 429 `rate_limited`.
      x-role: professional
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 40 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Institution' }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/{id}:
    get:
      operationId: getInstitution
      tags: [institutions]
      summary: Read an institution
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Institution' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateInstitution
      tags: [institutions]
      summary: Update the caller's institution
      description: >-
        A change of `name` or `address` clears the verification. 409 `has_upcoming_offers` or
        `has_approved_timesheets` for a `timeZone` that would change the times of a published offer
        or of an approved timesheet.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateInstitutionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Institution' }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/{id}/join-code:
    post:
      operationId: regenerateJoinCode
      tags: [institutions]
      summary: Replace the join code
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Institution' }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/{id}/managers:
    get:
      operationId: listManagers
      tags: [institutions]
      summary: List the institution's managers
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagerList' }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/{id}/managers/{userId}:
    delete:
      operationId: removeManager
      tags: [institutions]
      summary: Remove a manager
      description: >-
        409 `last_manager`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /institutions/{id}/invitations:
    post:
      operationId: createInvitation
      tags: [institutions]
      summary: Create a single-use co-manager invitation
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      tags: [institutions]
      summary: Become a co-manager
      description: >-
        404 `unknown_invitation_code`, 409 `institution_exists`, 429 `rate_limited`.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcceptInvitationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Institution' }
        default: { $ref: '#/components/responses/Problem' }
  /geocode:
    get:
      operationId: geocodeAddress
      tags: [gazetteer]
      summary: Suggest towns for an address, best first
      parameters:
        - { name: address, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TownList' }
        default: { $ref: '#/components/responses/Problem' }
  /towns:
    get:
      operationId: listTowns
      tags: [gazetteer]
      summary: List the most populous towns in a bounding box
      parameters:
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TownList' }
        default: { $ref: '#/components/responses/Problem' }
  /memberships:
    get:
      operationId: listMemberships
      tags: [memberships]
      summary: List the caller's memberships, or their institution's
      description: >-
        Only the latest membership of each pair is listed. `search` (ignoring case and accents),
        `profession` and `expiringDocuments` (expired, or expiring within 30 days) apply to
        managers.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MembershipStatus' } }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { name: profession, in: query, schema: { $ref: '#/components/schemas/Profession' } }
        - { name: expiringDocuments, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MembershipList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: requestMembership
      tags: [memberships]
      summary: Ask to join an institution's network
      description: >-
        409 `profile_incomplete`, `document_required`, `membership_exists` or
        `membership_cooldown_active`; 404 `unknown_join_code`.
      x-role: professional
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /memberships/{id}:
    get:
      operationId: getMembership
      tags: [memberships]
      summary: Read a membership, with its profile and documents while it is active
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMembership
      tags: [memberships]
      summary: Accept, refuse or end a membership
      description: >-
        A manager sets `accepted`, `refused` or `left`; a professional sets `left`. 409
        `membership_already_decided` or `has_upcoming_shifts`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMembershipRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /memberships/{id}/mute:
    put:
      operationId: setMembershipMute
      tags: [memberships]
      summary: Mute or unmute an institution's new-offer alerts
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MuteRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /offers:
    get:
      operationId: listOffers
      tags: [offers]
      summary: List the feed, or the manager's offers
      description: >-
        Ordered by start, latest first for `status=past` and `status=cancelled`. `from` and `to` are
        inclusive dates in the institution's zone. `status` applies to managers.
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/OfferType' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: institutionId, in: query, schema: { type: string, format: uuid } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/OfferStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createOffer
      tags: [offers]
      summary: Create a draft offer
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateOfferRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/count:
    get:
      operationId: countFeedOffers
      tags: [offers]
      summary: Count the offers in the feed
      x-role: professional
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/OfferType' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: institutionId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferCount' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/summary:
    get:
      operationId: getOfferSummary
      tags: [offers]
      summary: Read what needs the manager's action
      x-role: manager
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/recent:
    get:
      operationId: listRecentOffers
      tags: [offers]
      summary: List recent distinct offers to start a new one from
      x-role: manager
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferList' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/preview:
    get:
      operationId: previewOffer
      tags: [offers]
      summary: Resolve an offer's times and count its recipients without saving it
      x-role: manager
      parameters:
        - { name: profession, in: query, required: true, schema: { $ref: '#/components/schemas/Profession' } }
        - { name: date, in: query, required: true, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: startTime, in: query, required: true, schema: { $ref: '#/components/schemas/LocalTime' } }
        - { name: endTime, in: query, required: true, schema: { $ref: '#/components/schemas/LocalTime' } }
        - { name: weekdays, in: query, schema: { $ref: '#/components/schemas/Weekdays' } }
        - { name: until, in: query, schema: { $ref: '#/components/schemas/LocalDate' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /offer-series:
    post:
      operationId: publishOfferSeries
      tags: [offers]
      summary: Publish one offer on each chosen weekday until a date
      description: >-
        At most 60 offers, all or none, with one notification for the series.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferSeriesRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferSeries' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}:
    get:
      operationId: getOffer
      tags: [offers]
      summary: Read an offer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateOffer
      tags: [offers]
      summary: Edit an offer
      description: >-
        409 `offer_has_applicants` or `offer_closed`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateOfferRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDraftOffer
      tags: [offers]
      summary: Delete a draft
      description: >-
        409 `offer_not_draft`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/publish:
    post:
      operationId: publishOffer
      tags: [offers]
      summary: Open a draft and notify the eligible members
      description: >-
        409 `offer_closed`; 422 if the start has passed.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/cancel:
    post:
      operationId: cancelOffer
      tags: [offers]
      summary: Cancel an offer before its start
      description: >-
        409 `offer_closed`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/history:
    get:
      operationId: listOfferHistory
      tags: [offers]
      summary: List who published, selected, released or cancelled, latest first
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferHistoryList' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/apply:
    post:
      operationId: applyToOffer
      tags: [applications]
      summary: Apply to an offer
      description: >-
        With instant booking the application is `selected` at once, unless a warning applies or a
        manager released the caller. 409 `shift_overlap`, `offer_full` or `offer_closed`.
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/withdraw:
    post:
      operationId: withdrawApplication
      tags: [applications]
      summary: Withdraw an application, or cancel a confirmed shift
      description: >-
        409 `cancellation_deadline_passed`.
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/applications:
    get:
      operationId: listApplications
      tags: [applications]
      summary: List an offer's confirmed, pending and other applicants, in order of application
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationList' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/select:
    post:
      operationId: selectApplicant
      tags: [applications]
      summary: Confirm an applicant
      description: >-
        409 `shift_overlap`, `offer_full`, `offer_closed` or `application_not_pending`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationReference' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{id}/release:
    post:
      operationId: releaseSeat
      tags: [applications]
      summary: Release a confirmed professional's seat
      description: >-
        409 `offer_closed` or `application_not_selected`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationReference' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Problem' }
  /schedule:
    get:
      operationId: listSchedule
      tags: [schedule]
      summary: List the caller's applications with their offers
      description: >-
        `upcoming`, the default, holds the shifts that have not ended, earliest first, and `past`
        the others, latest first. Without `status`, withdrawn applications are left out.
      x-role: professional
      parameters:
        - { name: period, in: query, schema: { $ref: '#/components/schemas/SchedulePeriod' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ApplicationStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationList' }
        default: { $ref: '#/components/responses/Problem' }
  /schedule/month:
    get:
      operationId: getScheduleMonth
      tags: [schedule]
      summary: Read a month of confirmed shifts, pending applications and unavailable days
      x-role: professional
      parameters:
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleMonth' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets:
    get:
      operationId: listTimesheets
      tags: [timesheets]
      summary: List the caller's timesheets, or their institution's
      parameters:
        - $ref: '#/components/parameters/Month'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TimesheetStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimesheetList' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/summary:
    get:
      operationId: getTimesheetSummary
      tags: [timesheets]
      summary: Read a month's totals
      parameters:
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimesheetSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/export:
    get:
      operationId: exportTimesheets
      tags: [timesheets]
      summary: Download a month's approved timesheets as CSV
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            'text/csv':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/approve:
    post:
      operationId: approveAllTimesheets
      tags: [timesheets]
      summary: Approve a month's pending timesheets
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApproveAllRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApproveAllResult' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/{id}:
    get:
      operationId: getTimesheet
      tags: [timesheets]
      summary: Read a timesheet
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: correctTimesheet
      tags: [timesheets]
      summary: Correct a pending timesheet
      description: >-
        409 `timesheet_locked`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectTimesheetRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/{id}/approve:
    post:
      operationId: approveTimesheet
      tags: [timesheets]
      summary: Approve a timesheet
      description: >-
        409 `timesheet_changed` if `version` is not the current one; 409 `timesheet_locked` for a
        no-show.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: version, in: query, schema: { type: integer, minimum: 1, maximum: 1000000 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/{id}/no-show:
    post:
      operationId: markNoShow
      tags: [timesheets]
      summary: Mark a pending timesheet as a no-show
      description: >-
        409 `timesheet_locked`.
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheets/{id}/reopen:
    post:
      operationId: reopenTimesheet
      tags: [timesheets]
      summary: Return a timesheet to pending
      x-role: manager
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the inbox, latest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark one notification as read, or all without `notificationId`
      parameters:
        - { name: notificationId, in: query, schema: { type: string, format: uuid } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /ws:
    get:
      operationId: openWebSocket
      tags: [notifications]
      summary: Open the live-update WebSocket
      description: >-
        The client's first message is `{"token": "…"}`. Each server message is a `SocketMessage`.
        Close code 4401 means that the session is invalid or revoked.
      security: []
      responses:
        '101': { description: Switching Protocols }
        default: { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: checkHealth
      tags: [operations]
      summary: Report that the process runs
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [operations]
      summary: Report that the database answers
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    Month: { name: month, in: query, required: true, schema: { $ref: '#/components/schemas/LocalMonth' } }
  responses:
    Problem:
      description: A refusal or failure. A 429 carries `Retry-After`.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      description: RFC 9457 problem details.
      type: object
      required: [type, title, status, code]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        fieldErrors:
          type: object
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - invalid_cursor
        - unauthenticated
        - invalid_credentials
        - wrong_role
        - not_found
        - method_not_allowed
        - body_too_large
        - unsupported_media_type
        - validation_failed
        - rate_limited
        - internal_error
        - service_unavailable
        - id_conflict
        - email_taken
        - invalid_reset_code
        - has_active_applications
        - document_too_large
        - unsupported_file_type
        - document_limit_reached
        - institution_required
        - institution_exists
        - institution_suspended
        - unknown_join_code
        - unknown_invitation_code
        - last_manager
        - profile_incomplete
        - document_required
        - membership_exists
        - membership_cooldown_active
        - membership_already_decided
        - has_upcoming_shifts
        - has_upcoming_offers
        - has_approved_timesheets
        - offer_full
        - offer_closed
        - offer_has_applicants
        - offer_not_draft
        - shift_overlap
        - cancellation_deadline_passed
        - application_not_pending
        - application_not_selected
        - timesheet_locked
        - timesheet_changed
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - out_of_range
        - invalid_character
        - invalid_email
        - invalid_phone
        - invalid_time_zone
        - invalid_currency
        - password_too_short
        - password_too_long
        - incorrect_password
        - start_in_past
        - start_too_far
        - nonexistent_time
        - duration_out_of_range
        - break_too_long
        - seats_below_filled
        - instant_booking_unavailable
        - series_empty
        - series_too_long
        - end_before_start
        - end_in_future
    Role:
      type: string
      enum: [professional, manager]
    Locale:
      type: string
      enum: [en, fr]
    Platform:
      type: string
      enum: [ios, android]
    Profession:
      type: string
      enum: [nurse, nursing_assistant, other]
    DocumentType:
      type: string
      enum: [id_card, diploma, licence, vaccination, other]
    DocumentStatus:
      type: string
      enum: [uploading, uploaded, failed]
    DocumentValidity:
      description: A document is `expiring` from 30 days before `expiresOn`, and `expired` the day after it.
      type: string
      enum: [valid, expiring, expired]
    InstitutionKind:
      type: string
      enum: [hospital, clinic, nursing_home, other]
    Sector:
      type: string
      enum: [public, private]
    MembershipStatus:
      type: string
      enum: [pending, accepted, refused, left]
    MembershipVia:
      type: string
      enum: [code, nearby]
    OfferType:
      type: string
      enum: [replacement, one_off, overtime]
    OfferStatus:
      type: string
      enum: [draft, open, filled, cancelled, past]
    OfferAction:
      type: string
      enum:
        - published
        - edited
        - selected
        - instantly_booked
        - released
        - seat_cancelled
        - cancelled
    ApplicationStatus:
      type: string
      enum: [applied, withdrawn, selected, not_selected, cancelled]
    Warning:
      type: string
      enum: [rest_period_below_minimum, weekly_hours_exceeded, document_expired]
    SchedulePeriod:
      type: string
      enum: [upcoming, past]
    TimesheetStatus:
      type: string
      enum: [pending, approved, no_show]
    NotificationType:
      type: string
      enum:
        - offer_published
        - series_published
        - seat_reopened
        - offer_updated
        - offer_cancelled
        - offer_unfilled
        - application_received
        - application_selected
        - application_not_selected
        - application_cancelled
        - seat_booked
        - seat_released
        - membership_requested
        - membership_decided
        - membership_removed
        - document_expiring
        - document_expired
        - timesheet_decided
    Resource:
      type: string
      enum: [account, institution, membership, document, offer, timesheet, notification]
    LocalDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', example: '2027-01-12' }
    LocalTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', example: '07:00' }
    LocalMonth: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$', example: '2027-01' }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Name: { type: string, minLength: 1, maxLength: 100 }
    Notes: { type: string, maxLength: 2000 }
    Address: { type: string, minLength: 1, maxLength: 200 }
    Email: { type: string, minLength: 1, maxLength: 254, description: Trimmed and case-insensitive }
    NewPassword: { type: string, description: From 10 characters to 72 bytes }
    Phone: { type: string, maxLength: 40, description: Stored and returned in E.164 }
    TimeZone: { type: string, minLength: 1, maxLength: 64, example: Europe/Paris }
    Currency: { type: string, minLength: 3, maxLength: 3, example: EUR }
    Seats: { type: integer, minimum: 1, maximum: 20 }
    BreakMinutes: { type: integer, minimum: 0, maximum: 1440, description: Unpaid; shorter than the shift }
    HourlyRateCents: { type: integer, minimum: 0, maximum: 100000000, description: Hundredths of the currency; 0 means no rate }
    Weekdays:
      description: ISO weekdays, from 1 (Monday) to 7 (Sunday).
      type: array
      minItems: 1
      maxItems: 7
      items: { type: integer, minimum: 1, maximum: 7 }
    SignUpRequest:
      type: object
      required: [email, password, role, locale]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }
    ForgotPasswordRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ResetPasswordRequest:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 40 }
        password: { $ref: '#/components/schemas/NewPassword' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: { type: string }
        password: { $ref: '#/components/schemas/NewPassword' }
    UpdateMeRequest:
      type: object
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        pushEnabled: { type: boolean }
        displayName: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, role, email, locale, timeZone, pushEnabled, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone:
          type: string
          description: The zone of quiet hours and document expiry
        pushEnabled: { type: boolean }
        deletionRequestedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        displayName:
          type: string
          description: A manager's name
        institutionId:
          type: string
          format: uuid
          description: The institution that a manager manages
        institutionName: { type: string }
        isLastManager:
          type: boolean
          description: Whether deleting the account closes the institution
        onboarding: { $ref: '#/components/schemas/Onboarding' }
    Onboarding:
      description: A professional's progress towards the feed.
      type: object
      required: [hasProfile, hasDocument, hasPendingMembership, hasAcceptedMembership]
      properties:
        hasProfile: { type: boolean }
        hasDocument: { type: boolean }
        hasPendingMembership: { type: boolean }
        hasAcceptedMembership: { type: boolean }
    Deletion:
      type: object
      required: [deletionRequestedAt]
      properties:
        deletionRequestedAt: { type: string, format: date-time }
    DeviceToken:
      type: object
      required: [pushId, platform]
      properties:
        pushId: { type: string, minLength: 1, maxLength: 200 }
        platform: { $ref: '#/components/schemas/Platform' }
    Badges:
      description: The membership and timesheet counts are 0 for a professional.
      type: object
      required: [unreadNotificationCount, pendingMembershipCount, pendingTimesheetCount]
      properties:
        unreadNotificationCount: { type: integer }
        pendingMembershipCount: { type: integer }
        pendingTimesheetCount: { type: integer }
    AlertPreferences:
      type: object
      required: [mailUrgentOffers]
      properties:
        quietHours: { $ref: '#/components/schemas/QuietHours' }
        mailUrgentOffers:
          type: boolean
          description: Whether offers that start within 24 hours are mailed
    QuietHours:
      description: In the account's time zone. An end before the start is on the next day.
      type: object
      required: [startTime, endTime]
      properties:
        startTime: { $ref: '#/components/schemas/LocalTime' }
        endTime: { $ref: '#/components/schemas/LocalTime' }
    UnavailabilityRequest:
      description: An inclusive range of at most 366 days.
      type: object
      required: [from, to, unavailable]
      properties:
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        unavailable: { type: boolean }
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url: { type: string }
    CalendarFeedState:
      type: object
      required: [active]
      properties:
        active: { type: boolean }
        createdAt: { type: string, format: date-time }
    ProfileRequest:
      type: object
      required: [firstName, lastName, profession, phone, licenceNumber]
      properties:
        firstName: { $ref: '#/components/schemas/Name' }
        lastName: { $ref: '#/components/schemas/Name' }
        profession: { $ref: '#/components/schemas/Profession' }
        professionOther: { type: string, maxLength: 100 }
        phone: { $ref: '#/components/schemas/Phone' }
        licenceNumber: { $ref: '#/components/schemas/Name' }
        phoneRegion:
          type: string
          maxLength: 2
          description: The ISO 3166 region of a phone number without a country prefix; FR by default
    Profile:
      type: object
      required: [userId, firstName, lastName, profession, phone, licenceNumber, complete]
      properties:
        userId: { type: string, format: uuid }
        firstName: { type: string }
        lastName: { type: string }
        profession: { $ref: '#/components/schemas/Profession' }
        professionOther: { type: string }
        phone: { type: string }
        licenceNumber: { type: string }
        complete: { type: boolean }
    DocumentUpload:
      type: object
      required: [type, file]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/DocumentType' }
        expiresOn: { $ref: '#/components/schemas/LocalDate' }
        replacesId:
          type: string
          format: uuid
          description: A document to delete once this one is stored
        file: { type: string, format: binary }
    Document:
      type: object
      required: [id, userId, type, mime, sizeBytes, validity, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/DocumentType' }
        mime: { type: string }
        sizeBytes: { type: integer }
        expiresOn: { $ref: '#/components/schemas/LocalDate' }
        validity: { $ref: '#/components/schemas/DocumentValidity' }
        status: { $ref: '#/components/schemas/DocumentStatus' }
        createdAt: { type: string, format: date-time }
    DocumentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { type: string, nullable: true }
    DocumentAccess:
      type: object
      required: [id, institutionId, institutionName, documentType, createdAt]
      properties:
        id: { type: string, format: uuid }
        institutionId: { type: string, format: uuid }
        institutionName: { type: string }
        documentId: { type: string, format: uuid }
        documentType: { $ref: '#/components/schemas/DocumentType' }
        createdAt: { type: string, format: date-time }
    DocumentAccessList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DocumentAccess' } }
        nextCursor: { type: string, nullable: true }
    CreateInstitutionRequest:
      type: object
      required: [name, kind, sector, address, lat, lon, timeZone]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/InstitutionKind' }
        sector: { $ref: '#/components/schemas/Sector' }
        address: { $ref: '#/components/schemas/Address' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        phone: { $ref: '#/components/schemas/Phone' }
        phoneRegion: { type: string, maxLength: 2 }
        currency: { $ref: '#/components/schemas/Currency' }
    UpdateInstitutionRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/InstitutionKind' }
        sector: { $ref: '#/components/schemas/Sector' }
        address: { $ref: '#/components/schemas/Address' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        phone: { $ref: '#/components/schemas/Phone' }
        phoneRegion: { type: string, maxLength: 2 }
        currency: { $ref: '#/components/schemas/Currency' }
    Institution:
      type: object
      required: [id, name, kind, sector, address, lat, lon, geohash, timeZone, utcOffsetMinutes, currency, verified, suspended, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/InstitutionKind' }
        sector: { $ref: '#/components/schemas/Sector' }
        address: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        geohash: { type: string }
        timeZone: { type: string }
        utcOffsetMinutes:
          type: integer
          description: The zone's current offset
        phone: { type: string }
        currency: { type: string }
        verified:
          type: boolean
          description: Whether the operator has verified the institution
        suspended: { type: boolean }
        createdAt: { type: string, format: date-time }
        joinCode:
          type: string
          description: For its managers only
        managerIds:
          type: array
          items: { $ref: '#/components/schemas/Identifier' }
          description: For its managers only
        distanceKm:
          type: number
          format: double
          description: In a nearby search
        # The calling professional's latest membership, in a search by code or distance
        membershipStatus: { $ref: '#/components/schemas/MembershipStatus' }
        canRequestAgainAt:
          type: string
          format: date-time
          description: While a refusal blocks the calling professional
    InstitutionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Institution' } }
        nextCursor: { type: string, nullable: true }
    Identifier: { type: string, format: uuid }
    Manager:
      type: object
      required: [userId, email]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
    ManagerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Manager' } }
        nextCursor: { type: string, nullable: true }
    Invitation:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    AcceptInvitationRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 40 }
    Town:
      type: object
      required: [name, countryCode, lat, lon, population]
      properties:
        name: { type: string }
        countryCode: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        population: { type: integer }
    TownList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Town' } }
        nextCursor: { type: string, nullable: true }
    MembershipRequest:
      type: object
      required: [institutionId, via]
      properties:
        id: { type: string, format: uuid }
        institutionId: { type: string, format: uuid }
        via: { $ref: '#/components/schemas/MembershipVia' }
        joinCode: { type: string, maxLength: 40 }
    UpdateMembershipRequest:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/MembershipStatus' }
        refusalReason: { $ref: '#/components/schemas/Notes' }
    MuteRequest:
      type: object
      required: [muted]
      properties:
        muted: { type: boolean }
    Membership:
      type: object
      required: [id, institutionId, userId, status, via, createdAt]
      properties:
        id: { type: string, format: uuid }
        institutionId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        via: { $ref: '#/components/schemas/MembershipVia' }
        refusalReason: { type: string }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time }
        canRequestAgainAt:
          type: string
          format: date-time
          description: While a refusal blocks a new request
        # For the professional
        institution: { $ref: '#/components/schemas/Institution' }
        muted:
          type: boolean
          description: For the professional
        # For managers
        member: { $ref: '#/components/schemas/Member' }
        # For managers, on a single pending or accepted membership
        profile: { $ref: '#/components/schemas/Profile' }
        documents:
          type: array
          items: { $ref: '#/components/schemas/Document' }
          description: For managers, on a single pending or accepted membership
    MembershipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        nextCursor: { type: string, nullable: true }
    Member:
      description: The document counts are 0 unless the membership is pending or accepted.
      type: object
      required: [firstName, lastName, profession, documentCount, expiringDocumentCount, expiredDocumentCount]
      properties:
        firstName: { type: string }
        lastName: { type: string }
        profession: { $ref: '#/components/schemas/Profession' }
        professionOther: { type: string }
        documentCount: { type: integer }
        expiringDocumentCount: { type: integer }
        expiredDocumentCount: { type: integer }
    CreateOfferRequest:
      description: Times are in the institution's zone. An end at or before the start is on the next day.
      type: object
      required: [department, type, profession, date, startTime, endTime, seats]
      properties:
        id: { type: string, format: uuid }
        department: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/OfferType' }
        profession: { $ref: '#/components/schemas/Profession' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        endTime: { $ref: '#/components/schemas/LocalTime' }
        seats: { $ref: '#/components/schemas/Seats' }
        notes: { $ref: '#/components/schemas/Notes' }
        instantBooking: { type: boolean }
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
        hourlyRateCents: { $ref: '#/components/schemas/HourlyRateCents' }
    UpdateOfferRequest:
      type: object
      properties:
        department: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/OfferType' }
        profession: { $ref: '#/components/schemas/Profession' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/LocalTime' }
        endTime: { $ref: '#/components/schemas/LocalTime' }
        seats: { $ref: '#/components/schemas/Seats' }
        notes: { $ref: '#/components/schemas/Notes' }
        instantBooking: { type: boolean }
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
        hourlyRateCents: { $ref: '#/components/schemas/HourlyRateCents' }
    OfferSeriesRequest:
      description: The series runs from `offer.date` through `until`; `offer.id` is ignored.
      type: object
      required: [offer, weekdays, until]
      properties:
        id: { type: string, format: uuid }
        offer: { $ref: '#/components/schemas/CreateOfferRequest' }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        until: { $ref: '#/components/schemas/LocalDate' }
    OfferSeries:
      type: object
      required: [id, items]
      properties:
        id: { type: string, format: uuid }
        items: { type: array, items: { $ref: '#/components/schemas/Offer' } }
    Offer:
      type: object
      required: [id, institutionId, institutionName, department, type, profession, start, end, durationMinutes, seats, filled, status, instantBooking, breakMinutes, currency, institutionAddress, createdAt]
      properties:
        id: { type: string, format: uuid }
        institutionId: { type: string, format: uuid }
        institutionName: { type: string }
        department: { type: string }
        type: { $ref: '#/components/schemas/OfferType' }
        profession: { $ref: '#/components/schemas/Profession' }
        start:
          type: string
          format: date-time
          description: With the offset of the institution's zone
        end: { type: string, format: date-time }
        durationMinutes: { type: integer }
        seats: { type: integer }
        filled: { type: integer }
        notes: { type: string }
        status: { $ref: '#/components/schemas/OfferStatus' }
        instantBooking: { type: boolean }
        breakMinutes: { type: integer }
        hourlyRateCents: { type: integer }
        currency: { type: string }
        institutionAddress: { type: string }
        institutionPhone: { type: string }
        createdAt: { type: string, format: date-time }
        waitingCount:
          type: integer
          description: For managers, the number of pending applications
        # For a professional who has applied
        applicationStatus: { $ref: '#/components/schemas/ApplicationStatus' }
        hasShiftOverlap:
          type: boolean
          description: For a professional, whether another confirmed shift overlaps this one
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
          description: For a professional, on a single offer
        # For a professional, on a single offer with a rest warning
        restDetails: { $ref: '#/components/schemas/RestDetails' }
        confirmsInstantly:
          type: boolean
          description: For a professional, on a single offer, whether applying confirms at once
        cancellationDeadline:
          type: string
          format: date-time
          description: For a confirmed professional, on a single offer and in the schedule
        timesheetId:
          type: string
          format: uuid
          description: For a confirmed professional, on a single offer that has ended
    OfferList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Offer' } }
        nextCursor: { type: string, nullable: true }
    RestDetails:
      description: The cause of a rest warning. Managers never receive it.
      type: object
      required: [minimumRestMinutes, maximumWeeklyMinutes]
      properties:
        minimumRestMinutes: { type: integer }
        maximumWeeklyMinutes: { type: integer }
        # Present if the rest after the previous confirmed shift is too short
        restBefore: { $ref: '#/components/schemas/RestGap' }
        # Present if the rest before the next confirmed shift is too short
        restAfter: { $ref: '#/components/schemas/RestGap' }
        weeklyMinutes:
          type: integer
          description: Present if the busiest rolling 7 days exceed the maximum
    RestGap:
      type: object
      required: [restMinutes, adjacentShiftAt]
      properties:
        restMinutes: { type: integer }
        adjacentShiftAt:
          type: string
          format: date-time
          description: The end of the previous shift, or the start of the next
    OfferCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    OfferSummary:
      type: object
      required: [seatsDueToday, waitingCount, openCount, draftCount]
      properties:
        seatsDueToday:
          type: integer
          description: Unfilled seats of open offers that start today
        waitingCount: { type: integer }
        openCount: { type: integer }
        draftCount: { type: integer }
        fillRatePercent:
          type: integer
          description: Filled seats over published seats of this month's offers; absent without any
    OfferPreview:
      description: The times are those of the first offer.
      type: object
      required: [start, end, durationMinutes, offerCount, recipientCount]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        durationMinutes: { type: integer }
        offerCount: { type: integer }
        recipientCount:
          type: integer
          description: The members whom publishing would notify
    OfferHistoryEntry:
      type: object
      required: [id, action, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/OfferAction' }
        managerName:
          type: string
          description: Absent if no manager acted, or the account is deleted
        professionalName: { type: string }
        createdAt: { type: string, format: date-time }
    OfferHistoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OfferHistoryEntry' } }
        nextCursor: { type: string, nullable: true }
    ApplicationReference:
      type: object
      required: [applicationId]
      properties:
        applicationId: { type: string, format: uuid }
    Application:
      type: object
      required: [id, offerId, userId, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        offerId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time }
        hasShiftOverlap:
          type: boolean
          description: In lists, whether a confirmed shift overlaps this pending application
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
          description: In an offer's list of applicants
        # In an offer's list of applicants
        applicant: { $ref: '#/components/schemas/Applicant' }
        # In the schedule
        offer: { $ref: '#/components/schemas/Offer' }
    ApplicationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Application' } }
        nextCursor: { type: string, nullable: true }
    Applicant:
      type: object
      required: [firstName, lastName, workedShiftCount, weekMinutes, documentCount, expiredDocumentTypes]
      properties:
        firstName: { type: string }
        lastName: { type: string }
        membershipId:
          type: string
          format: uuid
          description: Absent once the membership has ended
        phone:
          type: string
          description: For a confirmed member
        workedShiftCount:
          type: integer
          description: Shifts worked at this institution
        weekMinutes:
          type: integer
          description: Confirmed time at this institution in the offer's week, Monday to Sunday
        documentCount: { type: integer }
        expiredDocumentTypes: { type: array, items: { $ref: '#/components/schemas/DocumentType' } }
    ScheduleMonth:
      type: object
      required: [month, confirmedMinutes, items, unavailableDates]
      properties:
        month: { $ref: '#/components/schemas/LocalMonth' }
        confirmedMinutes: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/Application' } }
        unavailableDates: { type: array, items: { $ref: '#/components/schemas/LocalDate' } }
    Timesheet:
      type: object
      required: [id, offerId, institutionId, institutionName, department, type, status, plannedStart, plannedEnd, plannedBreakMinutes, plannedMinutes, start, end, breakMinutes, workedMinutes, nightMinutes, sundayMinutes, version]
      properties:
        id: { type: string, format: uuid }
        offerId: { type: string, format: uuid }
        institutionId: { type: string, format: uuid }
        institutionName: { type: string }
        userId:
          type: string
          format: uuid
          description: Absent, like the name, once the account is purged
        firstName: { type: string }
        lastName: { type: string }
        department: { type: string }
        type: { $ref: '#/components/schemas/OfferType' }
        status: { $ref: '#/components/schemas/TimesheetStatus' }
        plannedStart: { type: string, format: date-time }
        plannedEnd: { type: string, format: date-time }
        plannedBreakMinutes: { type: integer }
        plannedMinutes: { type: integer }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        breakMinutes: { type: integer }
        workedMinutes: { type: integer }
        nightMinutes: { type: integer }
        sundayMinutes: { type: integer }
        correctedBy: { $ref: '#/components/schemas/Role' }
        decidedAt: { type: string, format: date-time }
        decidedByName: { type: string }
        version:
          type: integer
          description: Increases with every change
    TimesheetList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Timesheet' } }
        nextCursor: { type: string, nullable: true }
    CorrectTimesheetRequest:
      description: The start is the occurrence of `startTime` nearest to the planned start.
      type: object
      required: [startTime, endTime, breakMinutes]
      properties:
        startTime: { $ref: '#/components/schemas/LocalTime' }
        endTime: { $ref: '#/components/schemas/LocalTime' }
        breakMinutes: { $ref: '#/components/schemas/BreakMinutes' }
    ApproveAllRequest:
      type: object
      required: [month]
      properties:
        month: { $ref: '#/components/schemas/LocalMonth' }
        unchangedSince:
          type: string
          format: date-time
          description: A summary's `generatedAt`; timesheets created or changed later stay pending
    ApproveAllResult:
      type: object
      required: [approvedCount, pendingCount]
      properties:
        approvedCount: { type: integer }
        pendingCount: { type: integer }
    TimesheetSummary:
      description: Minutes count approved timesheets only.
      type: object
      required: [month, workedMinutes, nightMinutes, sundayMinutes, approvedCount, pendingCount, weeks, generatedAt]
      properties:
        month: { $ref: '#/components/schemas/LocalMonth' }
        workedMinutes: { type: integer }
        nightMinutes: { type: integer }
        sundayMinutes: { type: integer }
        approvedCount: { type: integer }
        pendingCount: { type: integer }
        # The first month with a timesheet to review
        earliestPendingMonth: { $ref: '#/components/schemas/LocalMonth' }
        weeks: { type: array, items: { $ref: '#/components/schemas/TimesheetWeek' } }
        generatedAt: { type: string, format: date-time }
    TimesheetWeek:
      description: A week from Monday to Sunday, clipped to the month.
      type: object
      required: [from, to, workedMinutes, nightMinutes]
      properties:
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        workedMinutes: { type: integer }
        nightMinutes: { type: integer }
    Notification:
      type: object
      required: [id, type, title, body, silent, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        title:
          type: string
          description: In the recipient's language, like `body`
        body: { type: string }
        silent:
          type: boolean
          description: Whether the app must not raise an alert for it
        institutionId: { type: string, format: uuid }
        offerId: { type: string, format: uuid }
        membershipId: { type: string, format: uuid }
        documentId: { type: string, format: uuid }
        timesheetId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    SocketMessageType:
      description: On `ready`, which may repeat, the client refetches because it may have missed messages.
      type: string
      enum: [ready, notification, change]
    SocketMessage:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/SocketMessageType' }
        notification: { $ref: '#/components/schemas/Notification' }
        # What a `change` concerns
        resource: { $ref: '#/components/schemas/Resource' }
        id:
          type: string
          format: uuid
          description: The changed row, if there is only one
