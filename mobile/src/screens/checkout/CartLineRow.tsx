import { typedCountSchema } from '@yedina/contract/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { AskDialog } from '../../components/dialogs/FormDialog';
import { Row, Stack } from '../../components/layout/Stack';
import { Photo } from '../../components/pictures/Photo';
import { Notice } from '../../components/states/Notice';
import { Money } from '../../components/text/Money';
import { Text } from '../../components/text/Text';
import { useRuntime } from '../../providers/runtime-context';
import { setQuantity, type CartLine } from '../../stores/cart.store';
import { useTheme } from '../../theme/styles';
import { PriceChange } from './PriceChange';

export function CartLineRow({ line }: { line: CartLine }): ReactNode {
  const { t } = useTranslation();
  const { target } = useTheme();
  const { title, stock } = line;
  return (
    <>
      <Row alignsTops wraps>
        <Photo photoKey={line.photoKey} size="card" width={90} />
        <Stack grows gap={4} style={{ minWidth: 3 * target }}>
          <Stack accessible gap={0}>
            <Text>{title}</Text>
            <Money millimes={line.unitMillimes * line.qty} variant="strong" />
          </Stack>
          <Stepper line={line} />
        </Stack>
      </Row>
      <PriceChange line={line} />
      {line.qty > stock && (
        <Notice tone="warning" isAnnounced>
          {stock === 0 ? t('cart.unavailable', { title }) : t('cart.short', { title, stock })}
        </Notice>
      )}
    </>
  );
}

function Stepper({ line: { productId, title, qty, stock } }: { line: CartLine }): ReactNode {
  const { t } = useTranslation();
  const { cart, device } = useRuntime();
  const [isTyping, setIsTyping] = useState(false);
  const fewer = Math.min(qty - 1, stock);

  function change(quantity: number): void {
    setQuantity(cart, productId, quantity);
    device.screenReader.announce(
      quantity === 0 ? t('cart.removed') : t('cart.quantityIs', { quantity }),
    );
  }

  return (
    <Row gap={0}>
      <IconButton
        icon={fewer === 0 ? 'trash-2' : 'minus'}
        label={t(fewer === 0 ? 'cart.remove' : 'cart.fewer', { title })}
        onPress={() => change(fewer)}
        isFilled
      />
      <Tappable
        label={`${t('cart.quantityIs', { quantity: qty })}, ${title}`}
        onPress={() => setIsTyping(true)}
        style={{ justifyContent: 'center' }}
      >
        <Text variant="strong" align="center">
          {String(qty)}
        </Text>
      </Tappable>
      <IconButton
        icon="plus"
        label={t('cart.more', { title })}
        hint={t('market.inStock', { stock })}
        onPress={() => change(qty + 1)}
        isDisabled={qty >= stock}
        isFilled
      />
      {isTyping && (
        <AskDialog
          title={title}
          field={{
            label: t('cart.quantity'),
            help: t('market.inStock', { stock }),
            inputMode: 'numeric',
            isCode: true,
          }}
          schema={typedCountSchema.pipe(z.int().max(stock))}
          initialAnswer={String(qty)}
          confirmLabel={t('common.save')}
          worksOffline
          onAnswer={change}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}
