/** The units in which edits are compared and merged. Fields that depend on each other share one. */
const fieldsBySection = {
  chapter: ['chapterId'],
  passage: ['passage', 'passageIndex'],
  stem: ['stem'],
  answer: ['type', 'options', 'answer', 'acceptedAnswers'],
  explanation: ['explanation'],
  points: ['points'],
  examYear: ['examYear'],
  sourcePaper: ['sourcePaper'],
};

/** Lists the sections in which two results of createContent differ. */
export function listChangedSections(before, after) {
  const isChanged = (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  return Object.keys(fieldsBySection).filter((section) => fieldsBySection[section].some(isChanged));
}

/** Lists the sections that both sides changed from `base`, with different results. */
export function listConflictingSections({ base, local, remote }) {
  const remoteChanges = listChangedSections(base, remote);
  const differences = listChangedSections(local, remote);
  return listChangedSections(base, local).filter(
    (section) => remoteChanges.includes(section) && differences.includes(section),
  );
}

/** Applies the local changes on top of `remote`, except those in `discardedSections`. */
export function mergeContent({ base, local, remote }, discardedSections = []) {
  const keptFields = listChangedSections(base, local)
    .filter((section) => !discardedSections.includes(section))
    .flatMap((section) => fieldsBySection[section]);
  return { ...remote, ...Object.fromEntries(keptFields.map((field) => [field, local[field]])) };
}
