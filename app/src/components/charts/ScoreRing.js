import { ProgressRing, Text } from '../ui';

/** A `score` and its `caption` inside a ring. `progress` and `label` go to ProgressRing. */
export function ScoreRing({ score, caption, progress, label }) {
  return (
    <ProgressRing growsWithText size={104} strokeWidth={9} progress={progress} label={label}>
      <Text variant="title" tabular>
        {score}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </ProgressRing>
  );
}
