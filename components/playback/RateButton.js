import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useChannelState } from '../../hooks/playback/useMedium';
import Touchable from '../ui/Touchable';
import PlayerText from './PlayerText';

const RATES = [1, 1.25, 1.5, 2, 0.75];

/** Shows the speed of `channel`, and steps to the next one. */
export default function RateButton({ channel, color = 'text', style }) {
  const { t } = useTranslation();
  const rate = useChannelState(channel, (state) => state.rate);
  const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];

  return (
    <Touchable
      label={t('playback.speed', { rate })}
      onPress={() => channel.setRate(nextRate)}
      style={[styles.button, style]}
    >
      <PlayerText variant="label" color={color}>{`${rate}×`}</PlayerText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
