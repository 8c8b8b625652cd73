/** One i18next namespace per area, one line each. */
export const catalogues = {
  bank: { en: require('./en/bank.json'), zh: require('./zh/bank.json') },
  chat: { en: require('./en/chat.json'), zh: require('./zh/chat.json') },
  common: { en: require('./en/common.json'), zh: require('./zh/common.json') },
  courses: { en: require('./en/courses.json'), zh: require('./zh/courses.json') },
  errors: { en: require('./en/errors.json'), zh: require('./zh/errors.json') },
  question: { en: require('./en/question.json'), zh: require('./zh/question.json') },
  home: { en: require('./en/home.json'), zh: require('./zh/home.json') },
  plan: { en: require('./en/plan.json'), zh: require('./zh/plan.json') },
  profile: { en: require('./en/profile.json'), zh: require('./zh/profile.json') },
  notebook: { en: require('./en/notebook.json'), zh: require('./zh/notebook.json') },
  reminders: { en: require('./en/reminders.json'), zh: require('./zh/reminders.json') },
  timetable: { en: require('./en/timetable.json'), zh: require('./zh/timetable.json') },
  sync: { en: require('./en/sync.json'), zh: require('./zh/sync.json') },
  signIn: { en: require('./en/signIn.json'), zh: require('./zh/signIn.json') },
  practice: { en: require('./en/practice.json'), zh: require('./zh/practice.json') },
  me: { en: require('./en/me.json'), zh: require('./zh/me.json') },
};
