export const errors = {
  unreachable:
    'We could not reach the server. Check your connection and try again.',
  timeout: 'The server is taking too long. Try again.',
  invalid_input: 'Some details need correcting.',
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  unauthorized: 'Sign in to continue.',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'This is no longer available.',
  slot_taken: 'Slot taken. Please choose another time.',
  wrong_state: 'This has changed in the meantime. Here is the latest.',
  too_late: 'It is too late to do this.',
  too_early: 'It is too early to do this.',
  pending_limit:
    'You already have 5 requests waiting for an answer. Wait for one, or cancel one.',
  pending_at_venue: 'This person already has a request waiting at this venue.',
  already_reviewed: 'You have already reviewed this visit.',
  already_queued: 'You already hold a number here.',
  queue_closed: 'Numbers are given only while the venue is open.',
  ticket_wrong_day: 'This ticket is for another day',
  ticket_used: 'This ticket has already been used',
  limit_reached: 'No more can be added. Remove one first.',
  too_large: 'This is too large to send.',
  not_a_slot: 'That time cannot be booked. Please choose another.',
  ticket_not_valid: 'Ticket not valid here',
  key_reused: 'That did not go through. Try again.',
  rate_limited: 'Too many attempts. Try again in %{wait}.',
  internal: 'Something went wrong on our side. Try again.',
  sms_failed: 'We could not send the text message. You can try again now.',
  unavailable: 'The service is unavailable for a moment. Try again shortly.',
} as const;

export const fieldErrors = {
  required: 'This is required.',
  invalid: 'This does not look right. Please check it.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  too_small: 'This number is too small.',
  too_big: 'This number is too large.',
  not_allowed: 'This does not apply here.',
  shifts_overlap: 'Two shifts overlap. Change or remove one.',
  ends_before_start: 'The end must come after the start.',
  invalid_phone:
    'This is not a valid number. Check it, and add the country code if it is abroad.',
  unsupported_country:
    'Numbers from this country are not supported. Use another number.',
  ambiguous_amount:
    'The comma could mean thousands or decimals. Use a point for decimals, or leave the comma out.',
  too_many_decimals: 'This currency does not have that many decimals.',
  invalid_time: 'Type a time such as 9, 21:30 or 9:30 pm.',
  ambiguous_time: 'This could be morning or evening. Add am or pm.',
  invalid_position:
    'These are not coordinates. Give the latitude and then the longitude, or a maps link.',
  ambiguous_position:
    'The comma could mark decimals or separate two numbers. Use a point for decimals.',
  link_without_position:
    'This link holds no coordinates. Open it, then copy the full address from the browser.',
  unsupported_image: 'Choose a JPEG, PNG or WebP photo.',
  damaged_image: 'This photo is damaged and cannot be read. Choose another.',
} as const;
