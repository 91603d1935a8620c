import { photoWidths } from '@yedina/contract/media';
import type { User } from '@yedina/contract/user';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/controls/rows';
import { Card, Divider } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import { IconDisc } from '../../components/pictures/IconDisc';
import { CompanyNameDialog } from '../../components/subjects/company-name';
import { Text } from '../../components/text/Text';
import { useStack } from '../../navigation/hooks';
import { useSession } from '../../providers/runtime-context';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const [isNamingCompany, setIsNamingCompany] = useState(false);
  const roleName = t(`account.role_${user.role ?? 'shopper'}`);

  return (
    <Card gap={8}>
      <Row accessible>
        <Portrait photoUrl={user.photoUrl} />
        <Stack grows gap={0}>
          <Text variant="heading">{user.name}</Text>
          <Text variant="small" tone="soft">
            {user.email ?? roleName}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {user.canChangeRole && (
        <LinkRow
          icon="user"
          label={t('account.accountType')}
          detail={roleName}
          onPress={() => stack.navigate('RoleChoice')}
        />
      )}
      {user.role === 'business' && (
        <LinkRow
          icon="briefcase"
          label={t('account.companyName')}
          detail={user.companyName ?? t('account.notGiven')}
          onPress={() => setIsNamingCompany(true)}
        />
      )}
      {user.role === 'moderator' && (
        <LinkRow
          icon="package"
          label={t('orders.bought')}
          onPress={() => stack.navigate('Orders')}
        />
      )}
      <LinkRow icon="inbox" label={t('inbox.title')} onPress={() => stack.navigate('Inbox')} />
      {isNamingCompany && <CompanyNameDialog onClose={() => setIsNamingCompany(false)} />}
    </Card>
  );
}

const portraitSize = 56;

function Portrait({ photoUrl }: Pick<User, 'photoUrl'>): ReactNode {
  const token = useSession((session) => session.token);
  if (!photoUrl) return <IconDisc icon="user" size={portraitSize} />;
  return (
    <Image
      source={{
        uri: `${photoUrl}?width=${photoWidths.thumbnail}`,
        headers: { Authorization: `Bearer ${token}` },
      }}
      style={{ width: portraitSize, height: portraitSize, borderRadius: portraitSize / 2 }}
    />
  );
}
