import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Select } from 'antd';
import { useState } from 'react';
import { fetchUsers } from '../../api/userApi';
import { teachingRoles } from '../../domain/roles';
import { useApiClient } from '../../hooks/useApiClient';
import { getErrorMessage } from '../../locales/errorMessages';
import { Person } from '../ui';

const maxTeacherCount = 10;
const maxSearchLength = 100;

async function searchTeachers(client, search) {
  const pages = await Promise.all(
    teachingRoles.map((role) => fetchUsers(client, { role, search, state: 'active' })),
  );
  return pages.flatMap((page) => page.items);
}

/** Chooses teachers' ids. `currentTeachers` names those whom the search may not return. */
export function TeacherSelect({ currentTeachers, ...selectProps }) {
  const client = useApiClient();
  const [search, setSearch] = useState('');
  const matches = useQuery({
    queryKey: ['users', 'teachers', search],
    queryFn: () => searchTeachers(client, search.slice(0, maxSearchLength)),
    placeholderData: keepPreviousData,
  });
  return (
    <Select
      mode="multiple"
      virtual={false}
      maxCount={maxTeacherCount}
      loading={matches.isFetching}
      showSearch={{ filterOption: false, onSearch: setSearch }}
      // Select clears its text on both events without calling onSearch.
      onSelect={() => setSearch('')}
      onBlur={() => setSearch('')}
      notFoundContent={matches.isError ? getErrorMessage(matches.error) : undefined}
      options={matches.data}
      fieldNames={{ value: 'id', label: 'displayName' }}
      optionRender={({ data }) => <Person name={data.displayName} detail={data.email} />}
      labelRender={({ value, label }) =>
        currentTeachers.find(({ id }) => id === value)?.displayName ?? label
      }
      {...selectProps}
    />
  );
}
