import {DELETION_UNDO_DAYS} from '../deletion';
import type {Notice, PrivacySectionId} from './types';

export const privacyNotice: Notice<PrivacySectionId> = {
  title: 'Privacy notice',
  summary:
    'Dinavaravu keeps a finance business’s collection records for its own staff. It gives no loans, moves no money, shows no ads and sells no data.',
  sections: [
    {
      id: 'personalData',
      heading: 'What is recorded',
      paragraphs: [
        'Staff: name, mobile number, role, language, the time of the last sync and the work they record. The number is used to sign in.',
        'Customers: the name, number, address, map pin, photo, loans and repayments that the business enters, including UPI references. The business decides what to enter and must tell its customers.',
      ],
    },
    {
      id: 'location',
      heading: 'Location',
      paragraphs: [
        'Your position is read only when you save a visit or set a customer’s pin, never in the background. The owner and collection heads see it.',
        'You can refuse. The visit is then saved and marked “no location”.',
      ],
    },
    {
      id: 'photos',
      heading: 'Photos and files',
      paragraphs: [
        'The camera opens only when you photograph a payment, an expense or a customer. The app reads a file only when you choose it. It does not read your gallery, contacts or messages.',
      ],
    },
    {
      id: 'access',
      heading: 'Who can see it',
      paragraphs: [
        'The owner and collection heads see the whole business. An agent sees their own lines and records. No other business sees any of it. The operator of the server stores it to run the service.',
        'An SMS provider gets your number to deliver the sign-in code. When you open a map, Google Maps gets the area shown and technical details of your phone. A receipt or report goes only where you share it.',
      ],
    },
    {
      id: 'storage',
      heading: 'On your phone',
      paragraphs: [
        'Records are kept in the app’s private storage so that it works without signal. They travel over an encrypted connection and are left out of the phone’s backups.',
        'Signing out removes the customer list. Records not yet sent, and a safety copy of recent ones, stay for your next sign-in.',
      ],
    },
    {
      id: 'retention',
      heading: 'How long it is kept',
      paragraphs: [
        'Records are kept until the owner deletes the business. If you delete your account, your number and sign-in go at once. The business keeps the records you made, with your name.',
        `A deleted business is erased with all its records and photos after ${DELETION_UNDO_DAYS} days. Earlier server backups hold a copy until the operator replaces them.`,
      ],
    },
    {
      id: 'rights',
      heading: 'Your choices',
      paragraphs: [
        'You can delete your account in Settings, and turn off the camera or location in your phone’s settings.',
        'To see or correct your details, ask the owner of the business. Owners find the support contact under Settings, Subscription.',
      ],
    },
  ],
};

export const deletionNotice: Notice = {
  title: 'Delete your account',
  summary:
    'You can delete your Dinavaravu account, or your whole business, in the app. It also works when the subscription has lapsed.',
  sections: [
    {
      id: 'staff',
      heading: 'Agents and collection heads',
      paragraphs: [
        'Sign in, open Settings and choose “Delete my account”. The app first sends any records still on your phone.',
        'Your mobile number and sign-in are removed from that business at once. It keeps the collections, expenses, photos and locations you recorded, with your name. If you work for several businesses, do this in each.',
      ],
    },
    {
      id: 'owner',
      heading: 'Owners',
      paragraphs: [
        'Sign in, open Settings, choose “Delete business” and type its name.',
        `For ${DELETION_UNDO_DAYS} days the business is read-only, and you can export reports or undo the deletion. Then its staff, customers, loans, records and photos are erased for good.`,
      ],
    },
    {
      id: 'noBusiness',
      heading: 'If you have no business, or have left one',
      paragraphs: [
        'Sign in with your number. On “Create your business”, choose “Delete my account”.',
      ],
    },
    {
      id: 'backups',
      heading: 'Backups',
      paragraphs: [
        'Earlier server backups hold a copy until the operator replaces them.',
      ],
    },
  ],
};
