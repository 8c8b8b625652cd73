import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { toCalendarDate } from './calendarDate';

export const tiers = ['top', 'key', 'regular'];
export const tracks = ['academic', 'professional'];
export const levels = [1, 2, 3, 4, 5];
export const minHoursPerDay = 1;
export const maxHoursPerDay = 14;
export const maxPaperCount = 6;

const maxYearsToExam = 3;
const defaultLevel = 3;
const defaultHoursPerDay = 6;

export function getLatestExamDate(today) {
  return toCalendarDate(addYears(parseISO(today), maxYearsToExam));
}

/** Returns the form's schema. Each message is a key under `errors` in the profile namespace. */
export function buildProfileSchema(today) {
  const paperSchema = z.object({
    subject: z.string(),
    variant: z.string().optional(),
    level: z.literal(levels),
  });
  return z.object({
    targetTier: z.enum(tiers, 'tierRequired'),
    track: z.enum(tracks),
    specialSubject: z.string('specialSubjectRequired'),
    papers: z.array(paperSchema).min(1, 'papersRequired').max(maxPaperCount, 'tooManyPapers'),
    examDate: z.iso
      .date({ error: 'examDateInvalid', abort: true })
      .refine((date) => date > today, 'examDatePast')
      .refine((date) => date <= getLatestExamDate(today), 'examDateTooFar'),
    hoursPerDay: z.int().min(minHoursPerDay).max(maxHoursPerDay),
  });
}

export function buildEmptyFormValues(defaultExamDate) {
  return {
    targetTier: null,
    track: 'academic',
    specialSubject: null,
    papers: [],
    examDate: defaultExamDate,
    hoursPerDay: defaultHoursPerDay,
  };
}

/** Converts a stored profile to form values, with its papers in the order of `subjects`. */
export function toFormValues(profile, subjects) {
  const { targetTier, track, specialSubject, examDate, hoursPerDay } = profile;
  const papers = subjects
    .filter(({ code }) => code in profile.levels)
    .map(({ code }) => buildPaper(code, profile.variants?.[code], profile.levels[code]));
  return { targetTier, track, specialSubject, papers, examDate, hoursPerDay };
}

/** Converts form values to the body of `PUT /me/profile`. */
export function toProfile({ papers, ...values }, timeZone) {
  const papersWithVariant = papers.filter((paper) => paper.variant);
  return {
    ...values,
    levels: Object.fromEntries(papers.map((paper) => [paper.subject, paper.level])),
    variants: Object.fromEntries(papersWithVariant.map((paper) => [paper.subject, paper.variant])),
    timeZone,
  };
}

export function buildPaper(subject, variant, level = defaultLevel) {
  return variant ? { subject, variant, level } : { subject, level };
}

/** Returns the papers of `preset`, keeping the level of each subject in `currentPapers`. */
export function applyPreset(preset, currentPapers) {
  return preset.papers.map(({ subject, variant }) => {
    const currentPaper = currentPapers.find((paper) => paper.subject === subject);
    return buildPaper(subject, variant, currentPaper?.level);
  });
}

export function replacePaper(papers, changedPaper) {
  return papers.map((paper) => (paper.subject === changedPaper.subject ? changedPaper : paper));
}

/** Returns the bilingual name of a subject's variant, or the subject's own if it has none. */
export function getPaperName(subject, variantCode) {
  return (subject.variants.find((variant) => variant.code === variantCode) ?? subject).name;
}
