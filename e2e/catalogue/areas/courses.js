import { addDemoChat } from '@ashore/dev/seed/chat.mjs';
import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import { startDemoBroadcast } from '@ashore/dev/stack/live.mjs';
import { launchApp } from '../../support/launchApp.js';
import { expectVideoToPlay } from '../../support/video.js';
import { createStudent, launchAs, launchWithHistory, launchWithoutHistory } from '../launch.js';
import {
  choose,
  goBack,
  openTab,
  press,
  scrollAndPress,
  scrollToEnd,
  stubResponse,
} from '../steps.js';

const longTitles = {
  en: {
    course: 'Advanced mathematics sprint: every past-paper question type, worked in full',
    session: 'Mean value theorems, auxiliary functions and the proofs that examiners favour',
  },
  zh: {
    course: '考研数学（一）高等数学强化冲刺班：历年真题高频题型逐题精讲与易错点总结',
    session: '微分中值定理的综合应用：辅助函数的构造方法与双中值问题的证明思路',
  },
};

const openCourse = (title) => [openTab('Courses'), scrollAndPress(title)];
export const openCalculus = openCourse(/^(Calculus from|高等数学基础精讲)/);
const openTimetable = [openTab('Courses'), press('timetable:title')];
const waitForVideo = ({ page }) => expectVideoToPlay(page);
const openReplay = [...openCalculus, press(/Watched|已学完/), waitForVideo];

function createTeacher({ createUser, language }) {
  return createUser({ role: 'teacher', name: { en: 'Ms Ouyang', zh: '欧阳老师' }[language] });
}

/** Launches as a student whose only course has long titles and a class that is live now. */
async function launchWithLiveClass(session) {
  const { page, language, stack, getDemoAccount, cleanups } = session;
  const { api } = await getDemoAccount('admin');
  const teacher = await createTeacher(session);
  const titles = longTitles[language];
  const course = await publishCourse(api, { title: titles.course, teacherIds: [teacher.user.id] });
  const [{ id }] = await addSessions(api, course.id, {
    titles: [titles.session],
    firstStart: new Date(),
  });
  const broadcast = await startDemoBroadcast(teacher.api, id, { language });
  cleanups.push(broadcast.stop);
  await addDemoChat(stack.settings, [id], { subject: 'maths', language });
  const student = await createStudent(session);
  await student.api.post(`/courses/${course.id}/join`);
  await launchApp(page, student);
}

export const courseScreens = [
  {
    name: 'courses',
    open: [launchWithHistory, openTab('Courses')],
    empty: [stubResponse('/courses', { items: [] }), launchWithoutHistory, openTab('Courses')],
    dataPath: /^\/courses$/,
    hasOfflineState: true,
  },
  {
    name: 'course',
    open: [launchWithHistory, ...openCalculus],
    dataPath: /^\/courses\/./,
    hasOfflineState: true,
    views: {
      end: [scrollToEnd],
      materials: [choose('courses:section.materials')],
      homework: [choose('courses:section.homework')],
    },
  },
  {
    name: 'course-locked',
    open: [launchWithoutHistory, ...openCalculus],
    hasOfflineState: true,
    views: {
      homework: [choose('courses:section.homework')],
      session: [choose('courses:section.syllabus'), press(/Locked|未解锁/)],
    },
  },
  {
    name: 'replay',
    open: [launchWithHistory, ...openReplay],
    hasOfflineState: true,
    views: { end: [scrollToEnd] },
  },
  {
    name: 'replay-full-screen',
    isLandscape: true,
    open: [launchWithHistory, ...openReplay, press('playback:fullScreen')],
  },
  {
    name: 'class-waiting',
    open: [launchWithHistory, press('courses:home.open')],
    hasOfflineState: true,
    views: { cancelled: [goBack, ...openCalculus, press(/Cancelled|已取消/)] },
  },
  {
    name: 'live-long-titles',
    open: [launchWithLiveClass],
    views: {
      class: [press('courses:home.watch'), waitForVideo],
      questions: [choose('chat:tabs.questions')],
      materials: [choose('chat:tabs.materials')],
      timetable: [goBack, ...openTimetable],
      courses: [goBack],
      course: [scrollAndPress(/^(Advanced mathematics|考研数学（一）)/)],
    },
  },
  {
    name: 'live-full-screen',
    isLandscape: true,
    open: [
      launchWithLiveClass,
      press('courses:home.watch'),
      waitForVideo,
      press('playback:fullScreen'),
    ],
  },
  {
    name: 'timetable',
    open: [launchWithHistory, ...openTimetable],
    empty: [launchWithoutHistory, ...openTimetable],
    dataPath: /^\/me\/sessions/,
    hasOfflineState: true,
    views: { end: [scrollToEnd] },
  },
  {
    name: 'teacher-home',
    open: [launchAs('teacher')],
    empty: [async (session) => launchApp(session.page, await createTeacher(session))],
    dataPath: /^\/me\/sessions/,
    hasOfflineState: true,
  },
];
