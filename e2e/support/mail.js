import { expect } from '@playwright/test';

/** Waits for a message to `email` in the mail sink, and returns the first link in it. */
export async function readMailLink(inboxUrl, email) {
  const findMessage = async () => {
    const messages = await (await fetch(`${inboxUrl}/email`)).json();
    return messages.find(({ to }) => to[0].address === email);
  };
  await expect.poll(findMessage).toBeDefined();
  return (await findMessage()).text.match(/http\S+/)[0];
}
