import type { Translated } from '../catalogue';
import type { basics as romanian } from '../ro/basics';

export const basics: Translated<typeof romanian> = {
  common: {
    appName: 'Racord',
    and: '{{some}} and {{last}}',
    back: 'Back',
    call: 'Call {{phone}}',
    close: 'Close',
    dismiss: 'Cancel',
    hidePassword: 'Hide the password',
    showPassword: 'Show the password',
    km: '{{km}} km',
    loading: 'Loading',
    loadFailed: 'We could not load this',
    loadsWhenOnline: 'It loads by itself when the connection is back.',
    more: 'Show more',
    needsNetwork: 'This needs the internet',
    next: 'Continue',
    noDialer: 'This device cannot make calls. The number is {{phone}}.',
    notNow: 'Not now',
    offline: 'You are offline',
    retry: 'Retry',
    save: 'Save',
    step: 'Step {{step}} of {{total}}',
    leave: {
      title: 'Leave without saving?',
      text: 'What you entered here will be lost.',
      yes: 'Leave',
    },
  },
  tabs: {
    search: 'Search',
    requests: 'Requests',
    post: 'Post',
    favourites: 'Favourites',
    opportunities: 'Opportunities',
    applications: 'Applications',
    availability: 'Availability',
    account: 'Account',
  },
};
