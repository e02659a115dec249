import type { Translated } from '../catalogue';
import type { trust as romanian } from '../ro/trust';

export const trust: Translated<typeof romanian> = {
  report: {
    safety: 'Safety',
    orBlock: 'Report or block',
    title: {
      request: 'Report this request',
      application: 'Report this offer',
      installer: 'Report this profile',
      review: 'Report this review',
    },
    hint: 'They will not learn who told us.',
    reason: 'What is wrong?',
    details: 'Details (optional)',
    goodFaith: 'By sending the report you confirm that you make it in good faith.',
    send: 'Send the report',
    sent: 'We have your report',
    whatNext:
      'Someone at Racord will read it. You will find the answer in Account, under “Messages from Racord”.',
    onWeb: 'Report without an account',
    onWebHint: 'Opens the form on our website.',
    signInHint: 'To report from here, and to block.',
  },
  block: {
    title: { installer: 'Block this installer', client: 'Block this client' },
    hint: 'They will not be told.',
    effect: {
      installer:
        'You will no longer find them in Search, and they will not see your requests. Their pending offers are rejected. They are not told, and you can unblock them in Account.',
      client:
        'You will no longer see their requests, and they will not find you in Search. Your pending offers to them are withdrawn, and reviews stay. They are not told, and you can unblock them in Account.',
    },
    assigned_one: 'You have a job under way with them. What becomes of it?',
    assigned_other: 'You have {{count}} jobs under way with them. What becomes of those?',
    keep: 'Go ahead as agreed',
    end: { installer: 'Cancel the work', client: 'Say that I can’t come' },
    yes: 'Block',
    done: 'You have blocked them.',
    list: 'Blocked people',
    empty: 'You have blocked nobody',
    emptyHint: 'To block someone, tap the flag on a profile, a request or an offer.',
    source: {
      installer: 'Installer',
      request: 'The author of this request',
      review: 'The author of a review',
    },
    undo: 'Unblock',
    undone: 'You have unblocked them.',
  },
  notices: {
    title: 'Messages from Racord',
    unread: 'You have a message from Racord',
    isNew: 'New',
    empty: 'No messages',
    emptyHint: 'Answers to your reports, and decisions that concern you, show up here.',
  },
};
