import { useTranslation } from 'react-i18next';

/** An ImportProblem in the user's language, after its sheet, row and column if `showsRow`. */
export function ProblemText({ problem, showsRow = false }) {
  const { t, i18n } = useTranslation('import');
  const { code, params, message, sheet, rowNumber, column } = problem;
  const reasonKey = `import:reasons.${params.reason}`;
  const reason = i18n.exists(reasonKey) ? t(reasonKey) : params.value;
  const text = i18n.exists(`import:problems.${code}`)
    ? t(`problems.${code}`, { replace: { ...params, reason } })
    : message;
  const location = [
    showsRow && sheet,
    showsRow && rowNumber > 0 && t('rowNumber', { rowNumber }),
    column,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <span style={{ overflowWrap: 'anywhere' }}>
      {location && <strong>{t('location', { location })}</strong>}
      {text}
    </span>
  );
}
