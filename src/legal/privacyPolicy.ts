import type { LegalDocument } from './LegalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  updatedOn: '2027-01-10',
  summary: 'Dhuri collects what it needs to run your orders. We do not sell your data and we show no advertisements.',
  sections: [
    {
      heading: 'What we collect',
      paragraphs: [
        "About you: your mobile number, name and language, and your phone's notification token. About your company: its legal name, GSTIN, addresses and delivery contacts, and the numbers that it invites.",
        'We store your cart, orders, quotes, claims, credit statement and support messages, with the files that you attach. We use your IP address to limit sign-in attempts.',
      ],
    },
    {
      heading: 'Location, camera and files',
      paragraphs: [
        'The app reads your location only when you ask it to find your pin code, and your position is not stored. It uses the camera and your files only when you attach something. Everything else works if you refuse.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        "Your colleagues see your name and number, and the company's orders, quotes, addresses and credit. They do not see your cart or support messages.",
        "Verified sellers in a category see its quote requests and their attachments, without your number. Once you order, the seller gets your company's details, the delivery address and the delivery contact, or your name and number if the address has no contact. Dhuri staff see what they need for verification, support, claims and credit.",
      ],
    },
    {
      heading: 'Service providers',
      paragraphs: [
        "An SMS provider gets your number to send codes and invitations. A push provider delivers notifications. You enter card and bank details on the payment provider's page, and they never reach Dhuri.",
        'Google Maps draws the map of a pin code. Sentry receives crash reports with a random user id and technical details of the phone, without your number or GSTIN.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'The app saves recent screens, drafts and downloads so that it works offline. Signing out erases them.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        "Delete my data, under Account, signs you out everywhere and erases your name, number, cart, notifications and support messages. If you are the company's last member, its addresses, quote requests and listings are erased too.",
        "Tax law requires us to keep orders and invoices, and unpaid credit stays on record. They name the company, not you. A delivery contact is erased once the order's shipments end. An invoice stays exactly as the seller issued it.",
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can change your name and addresses under Account. To get a copy of your data, correct it or complain about its use, write to the grievance officer below.',
      ],
    },
  ],
};
