import { useMemo } from 'react';
import { daysPerWeek, shiftDate } from '../../domain/calendarDate';
import { findNextSession } from '../../domain/course';
import { buildWeek } from '../../domain/timetable';
import { useSessionBells } from '../../hooks/useSessionBells';
import { CourseSwitches } from '../reminders/CourseSwitches';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { DayAgenda } from './DayAgenda';
import { WeekGrid } from './WeekGrid';
import { WeekPager } from './WeekPager';

/** The week of `selectedDate`, that day's sessions and the courses' switches. */
export function TimetableWeek({ sessions, list, now, selectedDate, onSelect }) {
  const week = useMemo(() => buildWeek(sessions, selectedDate), [sessions, selectedDate]);
  const getBell = useSessionBells(list, now);
  return (
    <>
      {sessions.some((session) => getBell(session)?.isOn) && <PermissionBanner />}
      <WeekPager
        days={week.days}
        onShift={(weekCount) => onSelect(shiftDate(selectedDate, weekCount * daysPerWeek))}
      />
      <WeekGrid
        week={week}
        now={now}
        selectedDate={selectedDate}
        getBell={getBell}
        onSelect={onSelect}
      />
      <DayAgenda
        day={week.days.find(({ date }) => date === selectedDate)}
        nextSession={findNextSession(sessions, now)}
        getBell={getBell}
        onSelect={onSelect}
      />
      <CourseSwitches list={list} now={now} />
    </>
  );
}
