export const notifications = {
  title: 'Notifications',
  channel: 'Bookings and queues',
  kinds: {
    accepted: 'Your request was accepted',
    declined: 'Your request was declined',
    proposed: 'The venue proposed another time',
    expired: 'Your request has expired',
    cancelled: 'The venue cancelled your booking',
    reminder: 'Reminder: open your booking to check it before you go',
    requested: 'New booking request',
    proposal_accepted: 'A customer accepted the time you proposed',
    proposal_declined: 'A customer declined the time you proposed',
    queue_near: 'Number %{number}: your turn is near',
    queue_called: 'Number %{number} has been called',
  },
  cancelledByCustomer: 'A customer cancelled a booking',
  new: 'New',
  emptyTitle: 'Nothing yet',
  emptyMessage:
    'Answers to your requests, reminders and queue calls will appear here.',
  askable: 'Allow alerts on this device to get your reminders and updates.',
  allow: 'Allow alerts',
  blocked:
    'Alerts are turned off on this device. Updates still appear inside the app.',
} as const;
