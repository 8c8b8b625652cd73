import { useController } from 'react-hook-form';
import { replacePaper } from '../../../domain/profileForm';
import { LevelCard } from './LevelCard';

/** Step 2: the current level in each paper. */
export function LevelStep({ subjects }) {
  const { field } = useController({ name: 'papers' });
  return field.value.map((paper) => (
    <LevelCard
      key={paper.subject}
      paper={paper}
      subject={subjects.find((subject) => subject.code === paper.subject)}
      onChange={(level) => field.onChange(replacePaper(field.value, { ...paper, level }))}
    />
  ));
}
