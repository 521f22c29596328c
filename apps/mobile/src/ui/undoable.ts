import type { Collection, Row } from '@campus/contract';
import type { LocalStore } from '@campus/sync';
import { t } from '@/platform/i18n';
import { attempt, toast } from './overlays';

export const removeWithUndo = <Data>(
  store: LocalStore,
  collection: Collection<Data, 'device'>,
  { id, data }: Row<Data>,
): void =>
  attempt(
    store
      .remove(collection, id)
      .then(() => toast(t('Deleted', '삭제했어요'), () => store.put(collection, id, data))),
  );
