import { useMemo } from 'react';

import { SafetyContext } from '../../context/SafetyContext';
import { useHiddenContent } from '../../hooks/safety/useHiddenContent';
import { useOverlays } from '../../hooks/useOverlays';
import ReportForm from './ReportForm';

export default function SafetyProvider({ children }) {
  const { blockedUserIds, isHidden } = useHiddenContent();
  const { showSheet } = useOverlays();

  const safety = useMemo(() => {
    function showReportSheet({ title, ...formProps }) {
      showSheet(({ closeSheet }) => <ReportForm {...formProps} onDone={closeSheet} />, { title });
    }
    return { blockedUserIds, isHidden, showReportSheet };
  }, [blockedUserIds, isHidden, showSheet]);

  return <SafetyContext value={safety}>{children}</SafetyContext>;
}
