import { OWN_ROW_ID, profile } from '@campus/contract/accounts';
import type { ReactElement } from 'react';
import { useStore } from '@/platform/data';
import { t } from '@/platform/i18n';
import { FormSheet, useFields } from '@/ui/form';
import { useProfile } from '../member';
import { ProfileFields, readProfile, typedProfile } from '../profile-fields';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStore();
  const form = useFields({
    initial: typedProfile(useProfile()),
    read: (typed) => readProfile(typed, new Date(store.now()).getFullYear()),
    save: (edited) => store.put(profile, OWN_ROW_ID, edited).then(onClose),
  });
  return (
    <FormSheet title={t('Profile and interest', '프로필과 관심 분야')} form={form} onClose={onClose}>
      <ProfileFields field={form.field} />
    </FormSheet>
  );
}
