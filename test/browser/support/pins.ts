export const EIGHT_APPS = [
  'Calendar',
  'Maps',
  'WhatsApp',
  'Slack [w]',
  'Amazon Shopping',
  'Camera',
  'Phone',
  'Spotify',
];

export const PIN_EIGHT = `pin ${EIGHT_APPS.join(', ')}`;
