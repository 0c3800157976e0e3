import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../contexts/AppContext';
import { CAMERA_FACINGS, LANGUAGES, SOUND_MODES } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { Screen, ScreenScrollView } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Card, Divider, InfoRow, Section } from '../ui';
import { OptionRow } from './OptionRow';
import { StorageCard } from './StorageCard';
import { SwitchRow } from './SwitchRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { ringer, tonePlayer, backgroundCapture } = usePlatform();
  const { settings, updateSettings, hasSaveFailed } = useSettings();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} />}
      errorMessage={hasSaveFailed && t('errors.saveSettings')}
    >
      <ScreenScrollView>
        <Section index={0} title={t('settings.general')}>
          <Card isPadded={false}>
            <OptionRow
              icon="language-outline"
              title={t('settings.language')}
              options={LANGUAGES}
              value={settings.language}
              getLabel={(language) => LANGUAGE_NAMES[language]}
              onChange={(language) => updateSettings({ language })}
              testID="language-row"
            />
            <Divider />
            <OptionRow
              icon="camera-outline"
              title={t('settings.defaultCamera')}
              options={CAMERA_FACINGS}
              value={settings.defaultCamera}
              getLabel={(facing) => t(`settings.cameras.${facing}`)}
              onChange={(defaultCamera) => updateSettings({ defaultCamera })}
              testID="default-camera-row"
            />
            <Divider />
            {ringer && (
              <>
                <OptionRow
                  icon="notifications-outline"
                  title={t('settings.soundMode')}
                  message={t('settings.soundModeMessage')}
                  options={SOUND_MODES}
                  value={settings.soundMode}
                  getLabel={(mode) => t(`settings.soundModes.${mode}`)}
                  onChange={(soundMode) => updateSettings({ soundMode })}
                  testID="sound-mode-row"
                />
                <Divider />
              </>
            )}
            <SwitchRow
              icon="sunny-outline"
              label={t('settings.preventScreenOff')}
              description={t(
                backgroundCapture === 'always'
                  ? 'settings.screenOnOverOtherApps'
                  : 'settings.screenOnInView',
              )}
              value={settings.preventScreenOff}
              onChange={(preventScreenOff) => updateSettings({ preventScreenOff })}
              testID="prevent-screen-off-row"
            />
          </Card>
        </Section>
        <Section index={1} title={t('settings.storage')}>
          <StorageCard />
        </Section>
        <Section index={2} title={t('settings.privacy')}>
          <Card isPadded={false} testID="privacy-note">
            <InfoRow
              icon="shield-checkmark-outline"
              tint="accent"
              label={t('settings.onDeviceTitle')}
              description={t('settings.onDeviceMessage')}
            />
            <Divider />
            <InfoRow
              icon="pulse-outline"
              label={t('settings.diagnosticsTitle')}
              description={t('settings.diagnosticsMessage')}
            />
          </Card>
        </Section>
        <Section index={3} title={t('settings.about')}>
          <Card isPadded={false}>
            {tonePlayer && (
              <>
                <InfoRow
                  icon="volume-high-outline"
                  label={t('tone.name')}
                  description={`${t('tone.instructions')}\n\n${t('tone.notice')}`}
                  testID="tone-instructions"
                />
                <Divider />
              </>
            )}
            <InfoRow
              icon="information-circle-outline"
              label={t('disclaimer.title')}
              description={t('disclaimer.message')}
            />
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
