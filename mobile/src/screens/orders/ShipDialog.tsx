import { limits } from '@yedina/contract/limits';
import type { Order } from '@yedina/contract/order';
import { knownCarriers, shipmentSchema } from '@yedina/contract/shipment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/controls/Chips';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/states/Notice';
import { useCheckedForm } from '../../hooks/forms';
import { useMoveOrder } from '../../hooks/orders';

const ways = [...knownCarriers, 'other'] as const;
type Way = (typeof ways)[number];

export function ShipDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const moving = useMoveOrder(order.id);
  const [way, setWay] = useState<Way>('poste');
  const form = useCheckedForm(shipmentSchema, { carrier: 'poste', trackingNo: '' });
  const choices = ways.map((value) => ({
    value,
    label: t(value === 'other' ? 'orders.anotherCarrier' : `orders.carrier_${value}`),
  }));

  function choose(chosen: Way): void {
    setWay(chosen);
    form.setValue('carrier', chosen === 'other' ? '' : chosen);
  }

  return (
    <FormDialog
      title={t('orderMoves.ship')}
      confirmLabel={t('common.confirm')}
      form={form}
      onSubmit={(shipment) => moving.mutateAsync({ action: 'ship', ...shipment })}
      onClose={onClose}
    >
      <FieldFrame label={t('orders.carrier')}>
        <Chips label={t('orders.carrier')} choices={choices} chosen={way} onChoose={choose} />
      </FieldFrame>
      {way === 'other' && (
        <TextField
          control={form.control}
          name="carrier"
          label={t('orders.carrierName')}
          dictationLimit={limits.titleLength}
        />
      )}
      {way === 'hand' ? (
        <Notice>{t('orderMoves.byHand')}</Notice>
      ) : (
        <TextField
          control={form.control}
          name="trackingNo"
          label={t('orders.trackingNo')}
          autoCapitalize="characters"
          isCode
        />
      )}
    </FormDialog>
  );
}
