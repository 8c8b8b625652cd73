import { SearchOutlined } from '@ant-design/icons';
import { Input } from 'antd';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNavigation } from 'react-router';

const debounceMs = 300;
const maxSearchLength = 100;

/** A text filter that reaches the URL when typing pauses or on blur, and never during IME composition. */
export function SearchFilter({ filters, name = 'search', label }) {
  const appliedText = filters.values[name] ?? '';
  // Null while the field shows the URL's value.
  const [draft, setDraft] = useState(null);
  const [isComposing, setIsComposing] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  // Changing the URL would cancel a navigation whose page is still loading.
  const isNavigating = useNavigation().state !== 'idle';
  if (draft === appliedText) setDraft(null);

  const canApply = draft !== null && !isNavigating;
  const applyDraft = () => filters.update({ [name]: draft });

  const handleTimeout = useEffectEvent(applyDraft);
  useEffect(() => {
    if (!canApply || !isTyping || isComposing) return undefined;
    const timer = setTimeout(() => handleTimeout(), debounceMs);
    return () => clearTimeout(timer);
  }, [draft, canApply, isTyping, isComposing]);

  function handleChange(event) {
    setDraft(event.target.value);
    setIsTyping(true);
  }

  // `isNavigating` renders late, so the timer must end before a click on a link can navigate.
  function handleBlur() {
    setIsTyping(false);
    if (canApply) applyDraft();
  }

  return (
    <Input
      allowClear
      role="searchbox"
      aria-label={label}
      placeholder={label}
      prefix={<SearchOutlined aria-hidden />}
      maxLength={maxSearchLength}
      value={draft ?? appliedText}
      onChange={handleChange}
      onBlur={handleBlur}
      onCompositionStart={() => setIsComposing(true)}
      onCompositionEnd={() => setIsComposing(false)}
      style={{ width: 280 }}
    />
  );
}
