/** Every `error.code` of the API, with its HTTP status and its usual message for the user. */
export const API_ERRORS = {
  invalid_request: [400, "The server couldn't read that request."],
  wrong_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  signed_out: [401, "Sign in to your device's cloud account"],
  account_deleted: [401, 'This account was deleted from another device.'],
  owner_only: [403, 'Only the person who started this journal can do that.'],
  not_found: [404, "That isn't here."],
  invite_invalid: [404, 'That invite is wrong, used or expired. Ask your partner for a new one.'],
  own_invite: [409, "That's your own invite. Send it to your partner."],
  already_linked: [409, "You're already linked with a partner. Unlink first."],
  journal_closed: [409, 'This journal was unlinked and is read-only.'],
  too_large: [413, "That's more than the server takes at once."],
  storage_full: [413, "Your account's storage is full."],
  not_a_photo: [415, "That file isn't a JPEG photo."],
  too_many_requests: [429, 'Too many tries. Wait a little, then try again.'],
  internal: [500, 'Something went wrong on the server. Please try again.'],
  mail_failed: [502, "We couldn't send the email. Check the address and try again."],
  unavailable: [503, 'The server is busy. Please try again shortly.'],
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;
