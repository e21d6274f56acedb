import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../ui/Button';
import Row from '../ui/Row';

export default function LegalLinks({ isCentered = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row isWrapping gap="lg" style={isCentered && styles.centered}>
      <Button
        variant="link"
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <Button
        variant="link"
        label={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
