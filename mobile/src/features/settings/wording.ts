import { format } from 'date-fns/format';

export const WORDS = {
  editProfile: 'Edit profile',
  save: 'Save',
  saved: 'Profile saved.',
  yourDetails: 'Your name and headline',

  membership: 'Membership',
  premium: 'Premium',
  premiumOffer: 'AI drafts, viewers and more',
  premiumUntil: (at: string) => `Active until ${format(at, 'd MMM yyyy')}`,
  viewers: 'Who viewed you',
  restore: 'Restore purchases',

  settings: 'Settings',
  reading: 'Reading',
  readingDetail: 'Text size, typeface and theme',
  notifications: 'Notifications',
  muted: 'Muted',
  blocked: 'Blocked',

  account: 'Account',
  signedInAs: (email: string) => `Signed in as ${email}`,

  changePassword: 'Change password',
  changePasswordLead: 'This signs you out on every other device.',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed.',
  forgot: 'Forgot your password?',

  exportTitle: 'Export my data',
  exportLead:
    'One JSON file with your profile, signals, photo, notes, connections and everything else that you have written here.',
  exportCare: 'It holds your private notes and the messages you sent. Keep it somewhere safe.',
  export: 'Save my data',
  exportFile: 'intro-network-data.json',

  deleteTitle: 'Delete account',
  deleteLead: 'This cannot be undone.',
  effects: [
    {
      icon: 'trash-outline',
      tone: 'error',
      label: 'What goes',
      words:
        'Your profile, photo, signals, notes, connections, requests, intros, RSVPs, invites and any Premium time left.',
    },
    {
      icon: 'archive-outline',
      tone: 'quiet',
      label: 'What stays',
      words:
        'Messages you sent stay with those who received them, from “Former member”. Others keep their own notes.',
    },
  ] as const,
  exportFirst: 'Export my data first',
  deleteHint: 'Enter it to show that this is you.',
  delete: 'Delete my account',
  deleteQuestion: 'Delete your account for good?',
  deleteForGood: 'Delete for good',
  deleted: 'Your account is deleted.',
};
