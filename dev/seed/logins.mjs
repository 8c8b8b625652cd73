const password = 'ashore-demo';

/** The test logins of `npm run dev`. */
export const logins = {
  newStudent: {
    email: 'new@ashore.test',
    name: { en: 'Chen', zh: '小陈' },
    role: 'student',
    description: 'a new student',
  },
  returningStudent: {
    email: 'lin@ashore.test',
    name: { en: 'Lin', zh: '小林' },
    role: 'student',
    description: 'a student with six weeks of history',
  },
  teacher: {
    email: 'teacher@ashore.test',
    name: { en: 'Ms Zhou', zh: '周老师' },
    role: 'teacher',
    description: 'a teacher',
  },
  editor: {
    email: 'editor@ashore.test',
    name: { en: 'Xu Ning', zh: '徐宁' },
    role: 'editor',
    description: 'a content editor',
  },
  admin: {
    email: 'admin@ashore.test',
    name: { en: 'He Yun', zh: '何云' },
    role: 'admin',
    description: 'an admin',
  },
};

/** Returns the credentials of one entry of `logins`, named in `language`. */
export function getLogin(key, language = 'en') {
  const { name, ...login } = logins[key];
  return { ...login, name: name[language], password };
}
