import Text from './Text';

export default function SectionTitle(props) {
  return <Text role="heading" variant="heading" {...props} />;
}
