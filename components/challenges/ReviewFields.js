import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { REVIEW_MAX_LENGTH, REVIEW_PIN_MAX_LENGTH } from '../../functions/shared/limits';
import PinMarker from '../images/PinMarker';
import DraftStatus from '../ui/DraftStatus';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import ScoreInput from './ScoreInput';

/** The inputs of `form`, the result of useReviewForm. */
export default function ReviewFields({ form }) {
  const { t } = useTranslation();
  const { errors } = form;

  return (
    <>
      {form.pins.map((pin, index) => (
        <Field
          key={pin.id}
          multiline
          isLabelHidden
          autoFocus={pin.id === form.selectedPinId}
          label={t('review.pinNote', { number: pin.number })}
          placeholder={t('review.pinPlaceholder')}
          value={pin.text}
          onChangeText={(text) => form.setPinText(pin.id, text)}
          onFocus={() => form.selectPin(pin.id)}
          error={
            errors.pins[index] &&
            t(`review.pinErrors.${errors.pins[index]}`, { total: REVIEW_PIN_MAX_LENGTH })
          }
          leading={
            <View style={styles.pinMarker}>
              <PinMarker number={pin.number} />
            </View>
          }
          trailing={
            <IconButton
              icon="close"
              size={18}
              color="muted"
              label={t('review.removePin', { number: pin.number })}
              onPress={() => form.removePin(pin.id)}
            />
          }
        />
      ))}
      <ScoreInput
        score={form.score}
        onChange={form.setScore}
        error={errors.score && t('review.scoreRequired')}
      />
      <Field
        multiline
        isLabelHidden
        label={t('review.text')}
        placeholder={t('review.textPlaceholder')}
        value={form.review}
        onChangeText={form.setReview}
        characterLimit={REVIEW_MAX_LENGTH}
        minHeight={140}
        error={errors.review && t(`review.textErrors.${errors.review}`)}
      />
      <DraftStatus saveStatus={form.saveStatus} />
    </>
  );
}

const styles = StyleSheet.create({
  pinMarker: { marginStart: SPACING.sm },
});
