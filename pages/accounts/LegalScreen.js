import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Rhombus from '../../components/ui/Rhombus';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SectionTitle from '../../components/ui/SectionTitle';
import Text from '../../components/ui/Text';
import { SPACING } from '../../constants/theme';
import { useContactSupport } from '../../hooks/accounts/useContactSupport';

/** `route.params.document` is 'terms' or 'privacy'. */
export default function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { supportEmail, contactSupport } = useContactSupport();
  const { title, introduction, sections } = t(`legal.${route.params.document}`, { returnObjects: true });

  return (
    <Screen title={title}>
      <ScrollContent contentStyle={styles.content}>
        <Text variant="reader">{introduction}</Text>
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <Row>
              <Rhombus size={10} />
              <SectionTitle style={styles.sectionTitle}>{section.title}</SectionTitle>
            </Row>
            <Text color="secondary">{section.body}</Text>
          </View>
        ))}
        <Card>
          <ListRow
            icon="mail-outline"
            label={t('legal.contact')}
            description={supportEmail}
            onPress={contactSupport}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl },
  section: { gap: SPACING.xs },
  sectionTitle: { flex: 1 },
});
