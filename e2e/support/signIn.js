/** Fills and submits the hosted sign-in form. */
export async function submitSignInForm(page, { email, password }) {
  await page.locator('input[name=email]').fill(email);
  await page.locator('input[name=password]').fill(password);
  await page.locator('input[name=password]').press('Enter');
}

/** Presses the app's sign-in button and returns the hosted page that it opens. */
export async function openSignInPage(page) {
  const popup = page.waitForEvent('popup');
  await getSignInButton(page).click();
  return popup;
}

/** Opens the app and signs in through the hosted page, in either language. */
export async function signIn(page, account) {
  await page.goto('/');
  await submitSignInForm(await openSignInPage(page), account);
  await getSignInButton(page).waitFor({ state: 'detached' });
}

function getSignInButton(page) {
  return page.getByRole('button', { name: /Sign in or create account|^登录/ });
}
