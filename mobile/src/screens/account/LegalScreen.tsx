import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { Text } from '../../components/text/Text';
import { useLegalDocument } from '../../hooks/privacy';
import { sentences } from '../../lib/sentences';
import type { ScreenProps } from '../../navigation/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const query = useLegalDocument(route.params.name);
  const spoken = sentences(
    ...(query.data?.sections ?? []).flatMap(({ heading, body }) => [heading, body]),
  );
  return (
    <Screen
      title={t(`privacy.${route.params.name}`)}
      actions={query.data && <ReadAloud text={spoken} />}
    >
      <Loaded query={query}>
        {({ sections }) => (
          <Body>
            {sections.map(({ heading, body }) => (
              <Card key={heading} title={heading} gap={4}>
                <Text>{body}</Text>
              </Card>
            ))}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
