import { LIMITS } from '@racord/domain/limits';

import type { ro } from './ro';

export const en: typeof ro = {
  home: {
    title: 'Find an installer near you',
    lead: 'Racord is the free app for calling the nearest installer, or alerting those in your area all at once, anywhere in Romania.',
    how: 'How it works',
    steps: [
      { heading: 'Describe the job', body: 'A few words, photos, and when someone can come.' },
      {
        heading: 'Get offers',
        body: `We alert the nearest ${LIMITS.alertedInstallers} matching installers.`,
      },
      {
        heading: 'Choose and call',
        body: 'Compare prices and reviews. Only the one you choose sees your address.',
      },
    ],
    installers: 'Are you an installer?',
    invitation:
      'Create a profile in the app, as an individual or a company. Choose your trades, area and hours, and nearby requests come to you. There is no subscription and no commission.',
  },
  stores: {
    apple: 'Get it on the App Store',
    google: 'Get it on Google Play',
    search: 'Search for Racord in the App Store or on Google Play.',
  },
  open: {
    title: 'Open in Racord',
    hint: 'If the app does not open by itself, press the button on the phone that has it installed.',
    noApp: 'Don’t have the app?',
    getIt: 'Install it, and sign in with the address that the e-mail came to.',
  },
  unsubscribe: {
    title: 'Turn off e-mail alerts',
    warning: 'While the app is closed, you will no longer hear about new requests or offers.',
    done: 'E-mail alerts are off',
    undo: 'You can turn them on again in the app, under Account.',
  },
  support: {
    title: 'Help',
    contact: 'Write to us',
    operator: (name) => `Racord is provided by ${name}. You can reach us at:`,
    questions: 'Common questions',
  },
  report: {
    title: 'Report content',
    intro:
      'Anyone can tell us of content that is illegal or breaks the terms, with no account. The reported person is not told who you are. If someone is in danger, call 112.',
    location: 'Where it is',
    locationHint: 'A link or, for example, the installer’s name and town.',
    reason: 'Reason',
    choose: 'Choose a reason',
    details: 'What is wrong, and why',
    name: 'Your name (optional)',
    email: 'Your e-mail (optional)',
    emailHint: 'Without it we cannot tell you what we decided.',
    goodFaith: 'I believe in good faith that this is accurate and complete.',
    limit: 'We take at most 20 reports a day from one network.',
    submit: 'Send the report',
    done: 'We have your report',
    next: 'A person reads it, as a rule within 24 hours. If you left an e-mail address, we will tell you what we decided.',
  },
  deletion: {
    title: 'Delete your Racord account',
    intro:
      'You can delete your account in the app, under Account, or here, with a code sent by e-mail.',
    whatGoes: 'What goes and what stays',
    email: 'The account’s e-mail',
    sendCode: 'Send the code',
    sent: (email) =>
      `If ${email} has an account, look there for the latest code, also in the spam folder. A code is valid for ${LIMITS.codeMinutes} minutes, and we send at most ${LIMITS.codesPerDay} in 24 hours.`,
    code: 'Six-digit code',
    final: 'This cannot be undone.',
    submit: 'Delete account',
    restart: 'Ask for another code',
    done: 'Your account is deleted',
    next: 'You can uninstall the app. If you change your mind, you can create a new account at any time.',
  },
  reset: {
    title: 'Choose a new password',
    password: 'New password',
    rule: `At least ${LIMITS.password.min} characters.`,
    submit: 'Save the password',
    done: 'Your password is changed',
    next: 'Open Racord and sign in with the new password.',
  },
  phoneProof: {
    why: 'This account holds a request, but its e-mail address was never confirmed. To show that it is yours, enter the phone number of the request or of the account.',
    label: 'The request’s phone number',
  },
  release: {
    title: 'Not your account?',
    text: 'Someone has probably typed your address by mistake. You can take it out of their account, to create one of your own.',
    submit: 'Free my address',
    done: 'Your address is free',
    next: 'You get no more e-mail for that account. You can now create an account in the app.',
  },
  problems: {
    invalid: 'This is not valid.',
    required: 'Fill this in.',
    too_long: 'This is too long.',
    invalid_email: 'Enter an address such as name@example.com.',
    password_length: `A password has ${LIMITS.password.min} to ${LIMITS.password.max} characters.`,
    invalid_code: 'The code has six digits.',
    wrong_code: 'The code is wrong or has expired.',
    invalid_phone: 'Enter one whole phone number.',
    wrong_phone: 'This is not the number of the request.',
  },
  refusals: {
    tooOften: 'Too many tries. Come back later, in 24 hours at most.',
    unavailable: 'The service is unavailable. Try again in a moment.',
  },
};
