/** The IANA name of the browser's time zone, in which staff read and enter every time. */
export const localTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
