import { SearchOutlined } from '@ant-design/icons';
import { Input } from 'antd';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNavigation } from 'react-router';

const debounceMs = 300;
const maxSearchLength = 100;

/** A text filter that reaches the URL when typing pauses, and never during IME composition. */
export function SearchFilter({ filters, name = 'search', label }) {
  const appliedText = filters.values[name] ?? '';
  // Null while the field shows the URL's value.
  const [draft, setDraft] = useState(null);
  const [isComposing, setIsComposing] = useState(false);
  // Changing the URL would cancel a navigation whose page is still loading.
  const isNavigating = useNavigation().state !== 'idle';
  if (draft === appliedText) setDraft(null);

  const applyDraft = useEffectEvent(() => filters.update({ [name]: draft }));
  useEffect(() => {
    if (draft === null || isComposing || isNavigating) return undefined;
    const timer = setTimeout(() => applyDraft(), debounceMs);
    return () => clearTimeout(timer);
  }, [draft, isComposing, isNavigating]);

  return (
    <Input
      allowClear
      role="searchbox"
      aria-label={label}
      placeholder={label}
      prefix={<SearchOutlined aria-hidden />}
      maxLength={maxSearchLength}
      value={draft ?? appliedText}
      onChange={(event) => setDraft(event.target.value)}
      onCompositionStart={() => setIsComposing(true)}
      onCompositionEnd={() => setIsComposing(false)}
      style={{ width: 280 }}
    />
  );
}
