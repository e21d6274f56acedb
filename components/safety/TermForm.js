import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TERM_MAX_LENGTH } from '../../functions/shared/safety';
import { isBlank } from '../../functions/shared/text';
import { useTermListUpdate } from '../../hooks/safety/useTermListUpdate';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../hooks/useOverlays';
import Button from '../ui/Button';
import Field from '../ui/Field';
import Row from '../ui/Row';

export default function TermForm() {
  const { t } = useTranslation();
  const updateTermList = useTermListUpdate();
  const [term, setTerm] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const { runAction: addTerm, isRunning } = useAction(
    async () => {
      if (isBlank(term)) {
        setErrorMessage(t('refusals.termUnmatchable'));
        return;
      }
      await updateTermList({ term, isListed: true });
      // The moderator may have started on the next term meanwhile.
      setTerm((currentTerm) => (currentTerm === term ? '' : currentTerm));
    },
    { onError: (error) => setErrorMessage(getErrorMessage(t, error)) },
  );

  function handleChange(text) {
    setTerm(text);
    setErrorMessage(null);
  }

  return (
    <Row style={styles.form}>
      <Field
        label={t('moderation.terms.label')}
        isLabelHidden
        placeholder={t('moderation.terms.label')}
        value={term}
        error={errorMessage}
        maxLength={TERM_MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={addTerm}
        style={styles.field}
      />
      <Button label={t('moderation.terms.add')} isLoading={isRunning} onPress={addTerm} />
    </Row>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
