import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import ManageSubscriptionButton from '../billing/ManageSubscriptionButton';
import ChoiceRow from '../safety/ChoiceRow';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';

const ICON_BY_DELETED_DATA = {
  profile: 'person-outline',
  messages: 'chatbubbles-outline',
  activity: 'bookmark-outline',
};

/** Says what a deletion erases, and lets the member decide about their posts and comments. */
export default function DeletionChoice({ deletesContent, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <Text role="heading" variant="title">
        {t('deletion.heading')}
      </Text>
      <Card style={styles.deletedData}>
        {Object.entries(ICON_BY_DELETED_DATA).map(([name, icon]) => (
          <ListRow key={name} icon={icon} label={t(`deletion.deletedData.${name}`)} />
        ))}
      </Card>
      <View>
        <Banner icon="card-outline" color="pro" message={t('deletion.billing')} />
        <ManageSubscriptionButton />
      </View>
      <SectionTitle>{t('deletion.contentTitle')}</SectionTitle>
      <Card role="radiogroup" aria-label={t('deletion.contentTitle')} style={styles.choices}>
        <ChoiceRow
          label={t('deletion.keepContent')}
          description={t('deletion.keepContentHint')}
          isChecked={!deletesContent}
          onPress={() => onChange(false)}
        />
        <ChoiceRow
          label={t('deletion.deleteContent')}
          description={t('deletion.deleteContentHint')}
          isChecked={deletesContent}
          onPress={() => onChange(true)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  deletedData: { paddingVertical: SPACING.xs },
  choices: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
