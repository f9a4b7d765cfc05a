const REFUSALS = {
  invalid_code: [400, 'Code invalid or expired'],
  invalid_image: [400, 'This file is not a JPEG image.'],
  not_authenticated: [401, 'Sign in to continue.'],
  invalid_refresh_token: [401, 'Sign in again to continue.'],
  owner_required: [403, "Only the trip's owner can do this."],
  not_found: [404, 'Not found.'],
  trip_not_found: [404, 'This trip is no longer shared with you.'],
  invite_not_found: [404, 'No invite has this code. Check it and try again.'],
  image_not_found: [404, 'This image is no longer available.'],
  trip_id_taken: [409, 'This trip is already shared from another account.'],
  trip_not_deleted: [409, 'Only a trip in Recently deleted can be erased.'],
  owner_cannot_leave: [409, 'You own this trip, so you can delete it but not leave it.'],
  trip_full: [409, 'This trip is full. A trip can have at most 10 members.'],
  invite_expired: [410, "This invite has expired. Ask the trip's owner for a new one."],
  invite_revoked: [410, "This invite was revoked. Ask the trip's owner for a new one."],
} as const;

/** An error response of the API. `message` is its `detail`. */
export class Refusal extends Error {
  readonly status: number;

  constructor(readonly code: keyof typeof REFUSALS) {
    super(REFUSALS[code][1]);
    this.status = REFUSALS[code][0];
  }
}
