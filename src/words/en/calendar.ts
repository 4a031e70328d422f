export const calendar = {
  heading: 'Calendar link',
  about:
    'See the hotel’s functions in Outlook, Google Calendar or Apple Calendar, from a month ago to a year ahead. The link shows no price or note.',
  slow: 'Calendars refresh only every few hours, so look here for the latest.',
  shows: 'A new link shows',
  scope: {
    mine: 'My events',
    all: 'All events',
  },
  on: {
    mine: 'Your link is on, and shows your own events.',
    all: 'Your link is on, and shows all events.',
    definite: 'Your link is on, and shows the definite functions.',
  },
  create: 'Create link',
  secret: 'Copy this address now: it is shown only once. Anyone who has it can read the calendar.',
  howTo:
    'In Outlook, paste it under Add calendar › Subscribe from web. In Google Calendar, under Other calendars › From URL, which works only if this server can be reached from the internet.',
  copy: 'Copy address',
  copied: 'Address copied.',
  notCopied: 'The address could not be copied. Select it, and copy it yourself.',
  subscribe: 'Open in calendar app',
  replace: 'Replace link',
  replaceAsk: 'Replace the link?',
  off: 'Turn off',
  offAsk: 'Turn the link off?',
  ends: 'Calendars that use the present address will get no more updates.',
  titled: '{{status}}: {{title}}',
} as const;
