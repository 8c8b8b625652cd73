import { click, describePage, openPage, signInAs, viewport } from './steps.js';

function failRequests(pathPattern, status, code) {
  return ({ page }) =>
    page.route(
      ({ pathname }) => pathPattern.test(pathname),
      (route) => route.fulfill({ status, json: { code, message: code } }),
    );
}

export const entryScreens = [
  {
    name: 'console-sign-in',
    viewport,
    open: [openPage('')],
    views: {
      hosted: [click('button', 'signIn:action'), ({ page }) => page.waitForURL(/auth/)],
      failed: [openPage('callback?code=code&state=state')],
      student: [signInAs('newStudent'), openPage('')],
      error: [failRequests(/^\/me$/, 500, 'internal'), openPage('')],
    },
  },
  describePage({
    name: 'not-found',
    loginKey: 'editor',
    path: 'unknown',
    views: {
      forbidden: [openPage('users')],
      'render-error': [failRequests(/ReportsScreen/, 404, 'not_found'), openPage('reports')],
      'session-expired': [
        failRequests(/^\/staff\//, 401, 'unauthenticated'),
        click('link', 'keys:title'),
        ({ page }) => page.getByRole('dialog').waitFor(),
      ],
    },
  }),
];
