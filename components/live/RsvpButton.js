import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

/** `rsvp` is the result of useRsvp. */
export default function RsvpButton({ rsvp, ...props }) {
  const { t } = useTranslation();
  const buttonProps = { ...props, onPress: rsvp.toggleRsvp };

  if (rsvp.isLocked) {
    return <Button variant="pro" icon="lock-closed" label={t('live.rsvp')} {...buttonProps} />;
  }
  if (!rsvp.isGoing) return <Button label={t('live.rsvp')} {...buttonProps} />;
  return (
    <Button
      variant="secondary"
      icon="checkmark"
      iconColor="success"
      label={t('live.going')}
      accessibilityHint={t('live.cancelRsvpHint')}
      {...buttonProps}
    />
  );
}
