import { languageNames, locales } from '@yedina/contract/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/controls/Chips';
import { SwitchRow } from '../../components/controls/rows';
import { Card } from '../../components/layout/Card';
import { useChangePreferences } from '../../hooks/account';
import { useLocale, useSettings } from '../../providers/runtime-context';

const languages = locales.map((value) => ({ value, label: languageNames[value] }));

export function LanguageChips({ layout }: { layout: 'wrap' | 'centre' }): ReactNode {
  const { t } = useTranslation();
  const change = useChangePreferences();
  return (
    <Chips
      label={t('settings.language')}
      layout={layout}
      choices={languages}
      chosen={useLocale()}
      onChoose={(locale) => change({ locale })}
    />
  );
}

const aids = [
  { name: 'largeButtons', icon: 'maximize' },
  { name: 'highContrast', icon: 'eye' },
  { name: 'autoSpeak', icon: 'volume-2' },
] as const;

export function AccessibilityCard(): ReactNode {
  const { t } = useTranslation();
  const change = useChangePreferences();
  const settings = useSettings((all) => all);
  return (
    <Card title={t('settings.accessibility')} gap={8}>
      {aids.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          label={t(`settings.${name}`)}
          isOn={settings[name]}
          onChange={(isOn) => change({ [name]: isOn })}
        />
      ))}
    </Card>
  );
}
