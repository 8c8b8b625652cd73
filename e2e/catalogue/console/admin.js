import { click, closeDialog, describePage } from './steps.js';

const loginKey = 'admin';

export const adminScreens = [
  describePage({
    name: 'users',
    loginKey,
    path: 'users',
    apiPath: '/staff/users',
    views: {
      invite: [click('button', 'users:invite.title')],
      invitations: [closeDialog, click('tab', 'users:invitations')],
    },
  }),
  describePage({
    name: 'audit',
    loginKey,
    path: 'audit',
    apiPath: '/staff/audit-log',
    isList: true,
  }),
];
