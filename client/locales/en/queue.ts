export const queue = {
  title: 'Queue',
  nowServing: 'Now serving',
  waiting: 'Waiting',
  yourNumber: 'Your number',
  ahead: {
    zero: 'Nobody waiting ahead',
    one: '1 ahead',
    other: '%{count} ahead',
  },
  youAreNext: 'Called: you are next',
  yourTurn: 'Called: it’s your turn',
  invitation: 'Take a number now, and follow your turn from wherever you are.',
  keepOpen: 'Keep the app open, and we will tell you when your turn is near.',
  goToDesk: 'Please go to the desk and show this number.',
  ended: 'Number %{number} is no longer in the queue.',
  take: 'Take number',
  leave: 'Leave',
  confirmLeave: 'Leave the queue',
  leaveTitle: 'Leave the queue?',
  leaveWarning:
    'You will lose number %{number}. A new number starts at the back.',
  stay: 'Keep my number',
} as const;
