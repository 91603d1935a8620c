import type { Order, OrderItem } from '@yedina/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LinkRow } from '../../components/controls/rows';
import { Card, Divider } from '../../components/layout/Card';
import { Row, Stack } from '../../components/layout/Stack';
import { Photo } from '../../components/pictures/Photo';
import { CopyableDetail } from '../../components/text/Detail';
import { MoneyLine } from '../../components/text/Money';
import { Stars } from '../../components/text/Rating';
import { Text } from '../../components/text/Text';
import { titleOf } from '../../lib/order-words';
import { useStack } from '../../navigation/hooks';

export function ItemsCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { projectId } = order;
  return (
    <Card title={order.shopName}>
      {order.items.map((item, position) => (
        <Item key={position} order={order} item={item} />
      ))}
      <Divider />
      <Stack gap={4}>
        {order.shippingMillimes > 0 && (
          <>
            <MoneyLine label={t('money.subtotal')} millimes={order.subtotalMillimes} />
            <MoneyLine label={t('money.shipping')} millimes={order.shippingMillimes} />
          </>
        )}
        <MoneyLine label={t('money.total')} millimes={order.totalMillimes} isTotal />
        <Text variant="small" tone="soft">
          {t(`orders.method_${order.method}`)}
        </Text>
      </Stack>
      {order.shopContact && (
        <CopyableDetail label={t('market.contact')} value={order.shopContact} />
      )}
      {projectId && (
        <LinkRow
          icon="briefcase"
          label={t('projects.see')}
          onPress={() => stack.navigate('Project', { projectId }, { pop: true })}
        />
      )}
    </Card>
  );
}

function Item({ order, item }: { order: Order; item: OrderItem }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { productId } = item;
  const title = titleOf(item, order, t);
  const review = order.reviews.find((written) => written.productId === productId);
  const canReview = review
    ? review.canEdit
    : order.party === 'buyer' && order.status === 'delivered';

  return (
    <Stack gap={8}>
      <Row accessible>
        {item.photoKey && <Photo photoKey={item.photoKey} size="thumbnail" width={54} />}
        <Stack grows gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="soft">
            {t('orders.timesPrice', { qty: item.qty, price: item.unitMillimes })}
          </Text>
        </Stack>
      </Row>
      {review && <Stars count={review.stars} />}
      {review?.text ? (
        <Text align="script" tone="soft">
          {review.text}
        </Text>
      ) : null}
      {productId && canReview && (review || order.items.length > 1) && (
        <Button
          kind="plain"
          icon="star"
          label={t(review ? 'reviews.edit' : 'reviews.leave')}
          subject={title}
          onPress={() => stack.navigate('ReviewForm', { orderId: order.id, productId })}
        />
      )}
    </Stack>
  );
}
