import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useThread } from '../../context/ThreadContext';
import { useAction } from '../../hooks/useAction';
import { resendWithoutPin } from '../../services/comments/unsentComments';
import Button from '../ui/Button';

/** The choices for an outbox `item` whose pin was refused, where a retry would be refused again. */
export default function RefusedPinActions({ item }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { repinComment } = useThread();
  // One action for both buttons, so that a tap on each cannot send the text twice.
  const { runAction } = useAction((resolveItem) => resolveItem(item));

  return (
    <>
      {item.reason === 'pinImageReplaced' && repinComment && (
        <Button variant="link" label={t('comments.pinAgain')} onPress={() => runAction(repinComment)} />
      )}
      <Button
        variant="link"
        label={t('comments.sendWithoutPin')}
        onPress={() => runAction(() => resendWithoutPin(account, item))}
      />
    </>
  );
}
