import { useMember } from '../../context/AccountContext';

export function useIsLocked(preview) {
  const { isPro } = useMember();
  return preview.proOnly && !isPro;
}
