import type { Queue } from '@yedina/contract/moderation';
import type { Product } from '@yedina/contract/product';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { AllDone } from '../../components/states/AllDone';
import { OrderCard } from '../../components/subjects/OrderCard';
import { PayoutCard } from '../../components/subjects/PayoutCard';
import { ProductLine } from '../../components/subjects/ProductLine';
import { RefundCard } from '../../components/subjects/RefundCard';
import { ReviewCard } from '../../components/subjects/ReviewCard';
import { useQueue } from '../../hooks/moderation';
import { useStack } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { QueueItems } from '../../services/moderation';
import { ShopCase } from './ShopCase';

// The list reuses its rows. Keys stop an open dialog from passing on to the next case in line.
const cards: { [Name in Queue]: (item: QueueItems[Name]) => ReactElement } = {
  shops: (shop) => <ShopCase key={shop.id} shop={shop} />,
  'shop-changes': (shop) => <ShopCase key={shop.id} shop={shop} />,
  'suspended-shops': (shop) => <ShopCase key={shop.id} shop={shop} />,
  problems: (order) => <OrderCard order={order} />,
  'unanswered-orders': (order) => <OrderCard order={order} />,
  transfers: (order) => <OrderCard order={order} />,
  payouts: (payout) => <PayoutCard key={payout.id} payout={payout} />,
  refunds: (refund) => <RefundCard key={refund.id} refund={refund} linksToOrder />,
  reviews: (review) => <ReviewCard key={review.id} review={review} />,
  'hidden-products': (product) => <HiddenProduct product={product} />,
};

export function QueueScreen({ route }: ScreenProps<'Queue'>): ReactNode {
  const { t } = useTranslation();
  const { queue } = route.params;
  return (
    <Screen title={t(`moderator.queue_${queue}`)}>
      <QueueList queue={queue} />
    </Screen>
  );
}

function QueueList<Name extends Queue>({ queue }: { queue: Name }): ReactNode {
  return <PagedList query={useQueue(queue)} renderItem={cards[queue]} empty={<AllDone />} />;
}

function HiddenProduct({ product }: { product: Product }): ReactNode {
  const stack = useStack();
  return (
    <ProductLine
      product={product}
      onPress={() => stack.navigate('Product', { productId: product.id })}
    />
  );
}
