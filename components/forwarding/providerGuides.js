/** How to forward only the school's mail from each provider. */
export const PROVIDER_GUIDES = [
  {
    value: 'gmail',
    label: 'Gmail',
    steps: [
      'On a computer, open Gmail’s settings and choose See all settings, then Forwarding and POP/IMAP.',
      'Choose Add a forwarding address and paste your Gatepost address.',
      'Come back here. Gmail’s confirmation appears below your address: open it and confirm.',
      'Reload Gmail, and leave Disable forwarding selected. Otherwise all your email is forwarded.',
      'Open the search options, put the school’s address in From, and choose Create filter.',
      'Tick Forward it, pick your Gatepost address and create the filter.',
    ],
    note: 'Repeat the last two steps for each school or club.',
  },
  {
    value: 'outlook',
    label: 'Outlook',
    steps: [
      'On Outlook.com, open Settings, then Mail, then Rules, and add a new rule.',
      'For the condition, choose From and enter the school’s address.',
      'For the action, choose Redirect to and paste your Gatepost address. Then save.',
    ],
    note: 'Work accounts often block these rules. If yours does, forward each email yourself.',
  },
  {
    value: 'icloud',
    label: 'iCloud',
    steps: [
      'At icloud.com/mail, open Settings, then Rules, and add a rule.',
      'Choose “is from” and enter the school’s address.',
      'Choose “Forward to” and paste your Gatepost address. Then save.',
    ],
    note: 'A new rule can take 15 minutes to start working.',
  },
  {
    value: 'yahoo',
    label: 'Yahoo',
    steps: [
      'Save your Gatepost address as a contact called Gatepost.',
      'When a school email arrives, tap Forward and send it to that contact.',
    ],
    note: 'Yahoo’s automatic forwarding sends all your email, so it’s best left off.',
  },
  {
    value: 'other',
    label: 'Other',
    steps: [
      'Look for Rules or Filters in your email’s settings.',
      'Add a rule for email from the school’s address.',
      'Have it forward to your Gatepost address and keep a copy in your inbox.',
    ],
    note: 'No rules? Forward each email yourself. Attachments are read too.',
  },
];
