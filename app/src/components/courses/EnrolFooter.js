import { isFreeCourse } from '../../domain/course';
import { BuyFooter } from './BuyFooter';
import { JoinFooter } from './JoinFooter';

/** Buy or Join, for a course that the user does not own. */
export function EnrolFooter({ course }) {
  return isFreeCourse(course) ? <JoinFooter course={course} /> : <BuyFooter course={course} />;
}
