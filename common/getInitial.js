const honorificPattern = /^(?:Mr|Mrs|Ms|Miss|Dr|Prof)\.?\s+(?=\S)/;

/** Returns the first character of `name` after any English honorific, in upper case. */
export function getInitial(name) {
  return Array.from(name.replace(honorificPattern, ''))[0]?.toUpperCase();
}
