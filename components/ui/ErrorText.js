import Text from './Text';

/** An error beside a field or under a form. It shows nothing without a message. */
export default function ErrorText({ children, ...props }) {
  if (!children) return null;

  return (
    <Text role="alert" aria-live="polite" variant="label" weight="regular" color="danger" {...props}>
      {children}
    </Text>
  );
}
