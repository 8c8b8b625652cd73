/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChapterCoverageList']>} */
export async function fetchChapterCoverage(client) {
  const { data } = await client.get('/staff/chapter-coverage');
  return data;
}

export async function createSubject(client, { code, syllabusYear, ...settings }) {
  await client.post('/staff/subjects', { code, syllabusYear, settings });
}

/** @param {Schemas['SubjectSettings']} settings */
export async function updateSubject(client, code, settings) {
  await client.put(`/staff/subjects/${code}`, settings);
}

/** @param {Schemas['PresetSettings'][]} items */
export async function replacePresets(client, code, items) {
  await client.put(`/staff/subjects/${code}/presets`, { items });
}

/** @returns {Promise<Schemas['SyllabusYearResult']>} */
export async function startSyllabusYear(client, code, { syllabusYear, retiredChapterIds }) {
  const { data } = await client.post(`/staff/subjects/${code}/syllabus-years`, {
    syllabusYear,
    retiredChapterIds,
  });
  return data;
}

/** @param {Schemas['ChapterSettings']} settings */
export async function createChapter(client, code, settings) {
  await client.post(`/staff/subjects/${code}/chapters`, settings);
}

/** @param {Schemas['ChapterSettings']} settings */
export async function updateChapter(client, code, chapterId, settings) {
  await client.put(`/staff/subjects/${code}/chapters/${chapterId}`, settings);
}

export async function deleteChapter(client, code, chapterId) {
  await client.delete(`/staff/subjects/${code}/chapters/${chapterId}`);
}

export async function reorderChapters(client, code, ids) {
  await client.put(`/staff/subjects/${code}/chapter-order`, { ids });
}
