import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FEEDBACK_TOPICS } from '../../functions/shared/posts';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Chooses what critique should look at. `topics` stays in the order of FEEDBACK_TOPICS. */
export default function FeedbackTopicField({ topics, onChange }) {
  const { t } = useTranslation();

  function toggleTopic(toggledTopic) {
    onChange(
      FEEDBACK_TOPICS.filter((topic) =>
        topic === toggledTopic ? !topics.includes(topic) : topics.includes(topic),
      ),
    );
  }

  return (
    <View>
      <Text color="secondary">{t('posts.compose.feedbackTopics')}</Text>
      <Row isWrapping>
        {FEEDBACK_TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`posts.feedbackTopics.${topic}`)}
            isSelected={topics.includes(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
      </Row>
    </View>
  );
}
