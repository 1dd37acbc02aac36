import type { settings as source } from '../es/settings';

export const settings: typeof source = {
  title: 'Settings',
  editProfile: 'Edit profile',
  subscription: 'Subscription',
  language: {
    title: 'Language',
    device: 'Device',
    es: 'Español',
    en: 'English',
  },
  sound: {
    title: 'Voice and sound',
    noVoice:
      'This device has no Spanish voice, so you will hear beeps only. You can install one in its text-to-speech settings.',
    test: 'Test sound',
    error: "The sound couldn't be played.",
  },
  reminders: {
    title: 'Reminders',
    label: 'Remind me to log',
    description: 'If a result is missing: after 2 hours and the next morning.',
    denied: "Notifications from Pizarrón are blocked. Allow them in your phone's settings.",
    openSettings: 'Open phone settings',
    unsupported: 'A browser gets no notifications. Pending results appear on Home.',
  },
  data: 'Your data',
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all your data?',
    message:
      "This deletes your profile, workouts, results, photos and reminders, and can't be undone. Your subscription is not cancelled: get it back with Restore purchases.",
    confirm: 'Delete everything',
    error: "The phone couldn't delete everything. Try again.",
  },
  about: 'About',
  version: 'Version',
};
