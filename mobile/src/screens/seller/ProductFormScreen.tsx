import { limits } from '@yedina/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { AmountField } from '../../components/fields/AmountField';
import { ChipsField } from '../../components/fields/ChipsField';
import { PhotosField } from '../../components/fields/PhotosField';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Footer, Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { FailureNotice, Notice } from '../../components/states/Notice';
import { ProgressBar } from '../../components/states/ProgressBar';
import { useCategoryChoices } from '../../components/subjects/category-choices';
import { Text } from '../../components/text/Text';
import { useDrafts, useUploadProgress } from '../../hooks/drafts';
import { useAnnouncement } from '../../hooks/feedback';
import { useProduct } from '../../hooks/products';
import { blankDraft, draftOf } from '../../lib/product-form';
import { useStack } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useLocale, useRuntime } from '../../providers/runtime-context';
import { discardDraft, findDraft, type Draft } from '../../stores/drafts.store';
import { useProductEditing, type ProductEditing } from './product-editing';
import { EarlierEditsNotice, ModeratorNotice } from './product-notices';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  const { t } = useTranslation();
  const { drafts, device } = useRuntime();
  const { productId, draftId = productId } = route.params;
  const [draft] = useState(() => {
    const kept = draftId ? findDraft(drafts, draftId) : undefined;
    return kept ?? (productId ? null : blankDraft(device.crypto.randomId()));
  });

  return (
    <Screen title={t(draft?.original === null ? 'products.new' : 'products.edit')}>
      {draft ? (
        <ProductForm start={draft} opensCamera={!draftId} />
      ) : (
        productId && <FormFromServer productId={productId} />
      )}
    </Screen>
  );
}

function FormFromServer({ productId }: { productId: string }): ReactNode {
  const locale = useLocale();
  return (
    <Loaded query={useProduct(productId)} waitsForRefresh>
      {(product) => <ProductForm start={draftOf(product, locale)} />}
    </Loaded>
  );
}

interface ProductFormProps {
  start: Draft;
  opensCamera?: boolean;
}

function ProductForm({ start, opensCamera }: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  // A later refresh of the product must not move what "changed" is measured against.
  const [draft] = useState(start);
  const editing = useProductEditing(draft);
  const progress = useUploadProgress(draft.id);
  const categoryChoices = useCategoryChoices();
  const { control } = editing;
  useAnnouncement(progress === undefined ? null : t('products.uploading'));

  if (progress !== undefined) {
    return (
      <Body>
        <Card>
          <ProgressBar label={t('products.uploading')} percent={Math.round(progress * 100)} />
          <Text tone="soft">{t('products.uploadingMessage')}</Text>
        </Card>
      </Body>
    );
  }
  return (
    <>
      <Body>
        {draft.original?.status === 'hidden' && <ModeratorNotice productId={draft.id} />}
        <EarlierEditsNotice draft={draft} />
        {draft.refusal && !editing.failure && <Notice tone="error">{draft.refusal}</Notice>}
        <Card>
          <PhotosField
            control={control}
            name="photos"
            most={limits.photosPerProduct}
            opensCameraAtOnce={opensCamera && !editing.hasTried}
          />
        </Card>
        <Card gap={16}>
          <TextField
            control={control}
            name="title"
            label={t('products.title')}
            dictationLimit={limits.titleLength}
          />
          <ChipsField
            control={control}
            name="category"
            label={t('products.category')}
            choices={categoryChoices}
          />
          <AmountField
            control={control}
            name="price"
            label={t('products.price')}
            help={t('products.priceHelp')}
          />
          <TextField
            control={control}
            name="stock"
            label={t('products.stock')}
            inputMode="numeric"
            isCode
          />
          <TextField
            control={control}
            name="description"
            label={t('products.description')}
            help={t('products.descriptionHelp')}
            dictationLimit={limits.descriptionLength}
            multiline
          />
        </Card>
        <LesserActions draft={draft} editing={editing} />
      </Body>
      <Footer>
        <FailureNotice error={editing.failure} />
        <Button
          label={t(draft.original?.status === 'published' ? 'common.save' : 'products.publish')}
          onPress={() => editing.saveAs('published')}
          needsNetwork
        />
      </Footer>
      {editing.dialog}
    </>
  );
}

function LesserActions({ draft, editing }: { draft: Draft; editing: ProductEditing }): ReactNode {
  const { t } = useTranslation();
  const { drafts, device } = useRuntime();
  const stack = useStack();
  const isKept = useDrafts().some(({ id }) => id === draft.id);
  const status = draft.original?.status ?? 'draft';
  const discardLabel = t(draft.original ? 'products.discardChanges' : 'products.discard');

  return (
    <>
      {status === 'published' ? (
        <Button
          kind="plain"
          icon="eye-off"
          label={t('products.hide')}
          onPress={() => editing.saveAs('hidden')}
          needsNetwork
        />
      ) : (
        <Button
          kind="plain"
          icon="save"
          label={t(status === 'draft' ? 'products.saveDraft' : 'products.saveHidden')}
          onPress={() => editing.saveAs(status)}
        />
      )}
      {isKept && (
        <DialogButton kind="quiet" icon="trash-2" label={discardLabel}>
          {(close) => (
            <ConfirmDialog
              title={discardLabel}
              message={t('common.leaveMessage')}
              confirmLabel={t('common.confirm')}
              isDestructive
              worksOffline
              onConfirm={() => discardDraft(drafts, device.files, draft.id).then(stack.goBack)}
              onClose={close}
            />
          )}
        </DialogButton>
      )}
    </>
  );
}
