import { SubjectSelect } from '../questions/SubjectSelect';

/** A select bound to the filter `subject`. */
export function SubjectFilter({ filters }) {
  return (
    <SubjectSelect
      allowClear
      value={filters.values.subject}
      onChange={(subject) => filters.update({ subject })}
      style={{ minWidth: 140 }}
    />
  );
}
