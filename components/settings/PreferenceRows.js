import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../constants/languages';
import { usePreferences } from '../../context/PreferencesContext';
import { useMemberSetting } from '../../hooks/settings/useMemberSetting';
import { useAction } from '../../hooks/useAction';
import ListRow from '../ui/ListRow';
import OptionRow from './OptionRow';
import RowGroup from './RowGroup';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));
const ICON_BY_THEME = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

export default function PreferenceRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, updatePreferences } = usePreferences();
  const localeSetting = useMemberSetting('locale');
  const themeOptions = Object.entries(ICON_BY_THEME).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.themes.${value}`),
  }));

  // The outbox stores the choice first, because the new direction reloads the app.
  const { runAction: changeLocale } = useAction(async (locale) => {
    await localeSetting.saveValue(locale);
    await updatePreferences({ locale });
  });

  return (
    <RowGroup title={t('settings.sections.preferences')}>
      <OptionRow
        icon="language-outline"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={preferences.locale}
        onChange={changeLocale}
      />
      <OptionRow
        icon="contrast-outline"
        label={t('settings.theme')}
        options={themeOptions}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <ListRow
        icon="notifications-outline"
        label={t('settings.notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </RowGroup>
  );
}
