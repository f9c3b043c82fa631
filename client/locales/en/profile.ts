export const profile = {
  guestTitle: 'You are browsing as a guest',
  guestMessage: 'Sign in to send requests and keep your tickets.',
  name: 'Your name',
  nameHint: 'Venues greet you by this name.',
  addName: 'Add your name',
  editName: 'Change name',
  staffView: 'Staff inbox',
  staffViewDetail: 'Answer requests and run your venue’s day',
  customerView: 'Switch to customer view',
  manageVenue: 'Manage your venue',
  registerVenue: 'Register your venue',
  notificationsDetail: 'Alerts and reminders. The badge always updates.',
  language: 'Language',
  digits: 'Arabic-Indic digits',
  signOut: 'Sign out',
  invitation: {
    message: '%{venue} has invited you to join its team.',
    accept: 'Accept invitation',
    decline: 'Decline',
  },
  privacy: {
    title: 'Privacy',
    noAds: {
      title: 'No ads, and no sale of data',
      text: 'The app shows no ads, has no trackers, and your data is never sold.',
    },
    kept: {
      title: 'What we keep',
      text: 'Your phone number and name, the family members you add, and your bookings, queue numbers and reviews.',
    },
    shared: {
      title: 'What others see',
      text: 'A venue sees your name, number and note only on requests that you send to it. Reviews show your first name only.',
    },
    location: {
      title: 'Your location',
      text: 'It is sent with each search to sort venues by distance, and the server never stores or logs it. Your last position, rounded to about 100 m, stays on this device.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'The phone app may send a technical report when it fails. It holds none of your details.',
    },
    leaving: {
      title: 'Leaving',
      text: 'You can delete your account at any time, from your profile.',
    },
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone.',
    bookings: 'Your future bookings are cancelled, and you leave any queue.',
    data: 'Your phone number, name, notes and family members are erased.',
    reviews: 'Your reviews stay, under the name “Former customer”.',
    venue:
      'Your longest-serving colleague becomes the owner of your venue. With no colleague, the venue closes and its bookings are cancelled.',
    word: 'DELETE',
    prompt: 'Type “%{word}” to confirm',
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
  },
} as const;
