import { useLocale } from '../../context/LocaleContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { isolateText, markLineDirection } from '../../utils/bidi';
import Text from '../ui/Text';

/** The title of `document` in a list. It keeps its own word order and lines up with the other rows. */
export default function TitleText({ document, prefix = '', ...props }) {
  const getTitle = useGetTitle();
  const { direction } = useLocale();
  return (
    <Text {...props}>{markLineDirection(`${prefix}${isolateText(getTitle(document))}`, direction)}</Text>
  );
}
