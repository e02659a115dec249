import type { Translated } from '../catalogue';
import type { requestStates as romanian } from '../ro/request-states';

export const requestStates: Translated<typeof romanian> = {
  status: {
    new: 'New',
    open: 'Open',
    assigned: 'Assigned',
    awaitsOutcome: 'To confirm',
    backedOut: 'Visit called off',
    taken: 'Taken',
    awaitsReview: 'To review',
    completed: 'Completed',
    cancelled: 'Cancelled',
    expired: 'Expired',
    pending: 'Application pending',
    accepted: 'Application accepted',
    rejected: 'Application not chosen',
    withdrawn: 'Application withdrawn',
    unknown: 'Updated',
  },
  step: {
    call: 'Call',
    edit: 'Edit request',
    complete: 'Mark as completed',
    review: 'Leave a review',
    cancel: 'Cancel request',
    replace: 'Find someone else',
    repost: 'Post again',
    apply: 'Apply',
    revise: 'Edit application',
    withdraw: 'Withdraw',
    decline: 'Not for me',
    undo_decline: 'Show it again',
    back_out: "I can't come",
  },
  heading: {
    installerChosen: {
      title: 'You have chosen your installer',
      text: 'They now see your address and phone. Call them to agree on a time.',
    },
    installerBackedOut: {
      title: 'The installer cannot come',
      text: 'They no longer see your address. Find someone else, and we send the request to other installers.',
    },
    windowEnded: {
      title: 'Was the job done?',
      text: 'The window has ended. If it is done, mark it as completed. If nobody came, find someone else.',
    },
    awaitsReview: {
      title: 'The job is done',
      text: 'Say how it went: your review helps others to choose.',
    },
    reviewed: { title: 'Thank you!', text: 'You have reviewed this job.' },
    completedInstallerLeft: {
      title: 'The installer has left Racord',
      text: 'The job stays completed, but their account was deleted.',
    },
    cancelledNoShow: {
      title: 'The installer did not come',
      text: 'You cancelled the request. If you post it again, they will not get it.',
    },
    cancelledBackedOut: {
      title: 'The installer could not come',
      text: 'You cancelled the request. If you post it again, they will not get it.',
    },
    cancelledInstallerLeft: {
      title: 'The installer has left Racord',
      text: 'They deleted their account, so the job was cancelled. You can find someone else.',
    },

    cannotApply: {
      title: 'You cannot apply right now',
      text: 'You must be active, and the request must be in your area and categories.',
    },
    declined: {
      title: 'You hid this request',
      text: 'It is no longer in Opportunities. You can change your mind while it is open.',
    },
    applied: {
      title: 'The client has your application',
      text: 'We will tell you when they choose. Until then you can edit it.',
    },
    withdrawn: {
      title: 'You withdrew your application',
      text: 'You cannot send another to this request.',
    },
    rejected: {
      title: 'Your application was not chosen',
      text: 'Other requests are in Opportunities.',
    },
    taken: {
      title: 'The client chose another installer',
      text: 'Other requests are in Opportunities.',
    },
    yours: { title: 'The job is yours', text: 'Call to agree on a time.' },
    youBackedOut: {
      title: 'You are no longer going to this job',
      text: 'The client knows that you cannot come. Their address and phone are now hidden.',
    },
    completed: { title: 'The job is done', text: 'The client marked it as completed.' },
    clientChangedMind: {
      title: 'The request was cancelled',
      text: 'The client changed their mind.',
    },
    clientFoundElsewhere: {
      title: 'The request was cancelled',
      text: 'The client found help elsewhere.',
    },
    youDidNotCome: {
      title: 'The request was cancelled',
      text: 'The client says that you did not come.',
    },
    clientLeft: { title: 'The request was cancelled', text: 'The client deleted their account.' },

    cancelled: { title: 'The request was cancelled', text: 'It takes no more offers.' },
    cancelledByOperator: {
      title: 'Racord cancelled the request',
      text: 'One of the accounts can no longer be used.',
    },
    removed: { title: 'Racord removed the request', text: 'It broke the terms of use.' },
    expired: {
      title: 'The request expired',
      text: 'The window ended before an installer was chosen.',
    },
    unknown: { title: 'This request has news', text: 'Update Racord to see all of it.' },
  },
};
