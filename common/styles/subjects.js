const subjectAppearances = {
  politics: { tone: 'politics', icon: 'bank-outline' },
  english: { tone: 'english', icon: 'translate' },
  maths: { tone: 'maths', icon: 'sigma' },
  'cs-408': { tone: 'specialised', icon: 'chip' },
};

const defaultAppearance = { tone: 'specialised', icon: 'school-outline' };

/** Returns `{tone, icon}` for a subject code; spread it into `IconCircle`. */
export function getSubjectAppearance(subjectCode) {
  return subjectAppearances[subjectCode] ?? defaultAppearance;
}
