import { useTranslation } from 'react-i18next';

import { SCORE_MAX } from '../../functions/shared/challenges';
import Rhombus from '../ui/Rhombus';
import Row from '../ui/Row';

export const SCORES = Array.from({ length: SCORE_MAX }, (_, index) => index + 1);

export function ScoreMark({ isFilled, size }) {
  return isFilled ? <Rhombus size={size} /> : <Rhombus size={size} variant="outline" color="muted" />;
}

export default function ScoreMarks({ score }) {
  const { t } = useTranslation();

  return (
    <Row accessible role="img" aria-label={t('review.scoreOf', { score, total: SCORE_MAX })} gap="xs">
      {SCORES.map((value) => (
        <ScoreMark key={value} isFilled={value <= score} size={14} />
      ))}
    </Row>
  );
}
