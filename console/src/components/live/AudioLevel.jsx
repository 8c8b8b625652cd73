import { Progress } from 'antd';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const sampleIntervalMs = 100;

export function AudioLevel({ mixer }) {
  const { t } = useTranslation('live');
  const [level, setLevel] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setLevel(mixer.getAudioLevel()), sampleIntervalMs);
    return () => clearInterval(timer);
  }, [mixer]);

  // The square root keeps quiet speech visible.
  const percent = Math.round(Math.sqrt(level) * 100);
  return (
    <Progress
      aria-label={t('inputs.level')}
      percent={percent}
      status="success"
      size="small"
      showInfo={false}
    />
  );
}
