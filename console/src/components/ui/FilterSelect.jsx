import { Select } from 'antd';

/** A select bound to the filter `name`. Option values are strings. Other props go to Select. */
export function FilterSelect({ filters, name, label, ...selectProps }) {
  return (
    <Select
      allowClear
      virtual={false}
      aria-label={label}
      placeholder={label}
      value={filters.values[name]}
      onChange={(value) => filters.update({ [name]: value })}
      popupMatchSelectWidth={false}
      style={{ minWidth: 140 }}
      {...selectProps}
    />
  );
}
