const tokenKey = 'ashore.console.token';
const changeEvent = 'ashore:token-change';

export function getToken() {
  return localStorage.getItem(tokenKey);
}

/** Stores `token` for every tab. Null signs every tab out. */
export function setToken(token) {
  if (token) {
    localStorage.setItem(tokenKey, token);
  } else {
    localStorage.removeItem(tokenKey);
  }
  // The browser sends its storage event to the other tabs only.
  window.dispatchEvent(new Event(changeEvent));
}

export function subscribeToToken(onChange) {
  window.addEventListener('storage', onChange);
  window.addEventListener(changeEvent, onChange);
  return () => {
    window.removeEventListener('storage', onChange);
    window.removeEventListener(changeEvent, onChange);
  };
}
