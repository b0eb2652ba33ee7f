rules_version = '2';

// The rules check owner and shape only. Business checks are in the Cloud Functions, which can give
// a reason and keep the record. A request looks up at most 3 documents: caregiver, agency, client.
service cloud.firestore {
  match /databases/{database}/documents {
    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaregiverId() {
      return request.auth.token.caregiverId;
    }

    function getCaregiver() {
      return getRecord('caregivers', getCaregiverId());
    }

    // A claim alone grants nothing: the record that it names must name the user in return.
    function isCaregiver() {
      return request.auth != null && getCaregiver().authSubject == request.auth.uid;
    }

    function hasAccess() {
      let caregiver = getCaregiver();
      return isCaregiver()
        && caregiver.active == true
        && getRecord('agencies', caregiver.agencyId).get('subscriptionActive', true) == true;
    }

    function isOwner(record) {
      return record.agencyId == getCaregiver().agencyId && record.caregiverId == getCaregiverId();
    }

    function isAssignedClient(client) {
      return client.agencyId == getCaregiver().agencyId
        && (getCaregiverId() in client.assignedCaregiverIds
          || getCaregiverId() in client.liveInCaregiverIds);
    }

    // The limits below are those of domain/limits.ts and domain/fields.ts.

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 1, 128) && !value.matches('(?s).*/.*|[.]{1,2}|__.*__');
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function hasExactFields(record, fields) {
      return record.keys().hasAll(fields) && record.keys().hasOnly(fields);
    }

    function hasCoordinates(record) {
      return isInRange(record.lat, -90, 90) && isInRange(record.lng, -180, 180);
    }

    function hasNullCoordinates(record) {
      return record.lat == null && record.lng == null;
    }

    function isManualVisit(value) {
      return value is map
        && hasExactFields(value, ['clientId', 'serviceCode'])
        && isId(value.clientId)
        && isText(value.serviceCode, 1, 128);
    }

    function isClockEvent(event) {
      return hasExactFields(event, [
          'agencyId', 'caregiverId', 'visitId', 'type', 'deviceTime', 'uploadAttemptTime',
          'lat', 'lng', 'accuracyM', 'isMockLocation', 'exceptionReason', 'timeExceptionReason',
          'exceptionNote', 'manualVisit', 'syncState'
        ])
        && isId(event.visitId)
        && event.type in ['in', 'out']
        && event.deviceTime is timestamp
        && event.uploadAttemptTime is timestamp
        && ((hasNullCoordinates(event) && event.accuracyM == null)
          || (hasCoordinates(event) && isInRange(event.accuracyM, 0, 10000000)))
        && event.isMockLocation is bool
        && event.exceptionReason
          in [null, 'client out of home', 'GPS problem', 'other', 'location unavailable']
        && event.timeExceptionReason
          in [null, 'schedule changed', 'arrived early or late', 'forgot to clock out', 'other']
        && (event.exceptionNote == null || isText(event.exceptionNote, 0, 500))
        && (event.manualVisit == null || (event.type == 'in' && isManualVisit(event.manualVisit)))
        && event.syncState == 'queued';
    }

    function isSignoff(signoff) {
      return hasExactFields(signoff, [
          'agencyId', 'caregiverId', 'clientId', 'day', 'signedAt', 'lat', 'lng', 'syncState'
        ])
        && isId(signoff.clientId)
        && signoff.day is string
        && signoff.day.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && signoff.signedAt is timestamp
        && (hasNullCoordinates(signoff) || hasCoordinates(signoff))
        && signoff.syncState == 'queued';
    }

    // These two stay readable without access, so that the app can say why access ended.
    match /caregivers/{caregiverId} {
      allow get: if isCaregiver() && caregiverId == getCaregiverId();
    }

    match /agencies/{agencyId} {
      allow get: if isCaregiver() && agencyId == getCaregiver().agencyId;
    }

    match /clients/{clientId} {
      allow read: if hasAccess() && isAssignedClient(resource.data);
    }

    match /authorizations/{authorizationId} {
      allow read: if hasAccess() && isAssignedClient(getRecord('clients', resource.data.clientId));
    }

    match /visits/{visitId} {
      allow read: if hasAccess() && isOwner(resource.data);
    }

    // A resend is an update and is denied. The phone then reads the document to learn whether it
    // was delivered, so a missing document is readable.
    match /clockEvents/{eventId} {
      allow get: if hasAccess() && (resource == null || isOwner(resource.data));
      allow list: if hasAccess() && isOwner(resource.data);
      allow create: if hasAccess()
        && isOwner(request.resource.data)
        && isId(eventId)
        && isClockEvent(request.resource.data);
    }

    match /liveInSignoffs/{signoffId} {
      allow get: if hasAccess() && (resource == null || isOwner(resource.data));
      allow list: if hasAccess() && isOwner(resource.data);
      allow create: if hasAccess()
        && isOwner(request.resource.data)
        && isId(signoffId)
        && isSignoff(request.resource.data);
    }
  }
}
