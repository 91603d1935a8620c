import { choosableRoles, type ChoosableRole } from '@yedina/contract/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { OptionRow } from '../../components/controls/rows';
import { Body } from '../../components/layout/Body';
import { Footer, Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import type { IconName } from '../../components/pictures/Icon';
import { FailureNotice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import { changeAccount } from '../../flows/account';
import { useChangeMe } from '../../hooks/account';
import { sentences } from '../../lib/sentences';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime, useUser } from '../../providers/runtime-context';

const icons: Record<ChoosableRole, IconName> = {
  shopper: 'shopping-bag',
  business: 'briefcase',
  artisan: 'scissors',
};

export function RoleChoiceScreen({ navigation }: ScreenProps<'RoleChoice'>): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const currentRole = useUser()?.role;
  const changing = useChangeMe();
  const [role, setRole] = useState(
    choosableRoles.find((choice) => choice === currentRole) ?? 'shopper',
  );
  const spoken = sentences(
    t('account.roleQuestion'),
    ...choosableRoles.flatMap((choice) => [
      t(`account.as_${choice}`),
      t(`account.about_${choice}`),
    ]),
  );

  return (
    <Screen title={t('account.accountType')} actions={<ReadAloud text={spoken} />}>
      <Body>
        <Text variant="lead">{t('account.roleQuestion')}</Text>
        <Stack role="radiogroup" aria-label={t('account.accountType')}>
          {choosableRoles.map((choice) => (
            <OptionRow
              key={choice}
              icon={icons[choice]}
              label={t(`account.as_${choice}`)}
              detail={t(`account.about_${choice}`)}
              isChosen={choice === role}
              onChoose={() => setRole(choice)}
            />
          ))}
        </Stack>
        <Text variant="small" tone="soft">
          {t('account.roleCanChange')}
        </Text>
        {!currentRole && (
          <Button
            kind="quiet"
            label={t('account.useAnother')}
            onPress={() => void changeAccount(runtime)}
          />
        )}
      </Body>
      <Footer>
        <FailureNotice error={changing.error} />
        <Button
          label={t('common.continue')}
          onPress={() => (role === currentRole ? navigation.goBack() : changing.mutate({ role }))}
          isBusy={changing.isPending}
          needsNetwork
        />
      </Footer>
    </Screen>
  );
}
