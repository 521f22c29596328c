import type { Contact } from '@campus/contract/campus';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { t } from '@/platform/i18n';
import { attempt, Caption, ListRow, Stack } from '@/ui';
import { useCampus } from './member';

export function Contacts({ kinds }: { kinds: Contact['kind'][] }): ReactElement {
  const contacts = useCampus()?.contacts.filter(({ kind }) => kinds.includes(kind)) ?? [];
  return (
    <Stack gap={2}>
      {contacts.map(({ name, phone, url, hours }, index) => {
        const address = phone ? `tel:${phone.replace(/[^\d+]/g, '')}` : url;
        const open = address ? () => attempt(Linking.openURL(address)) : undefined;
        return (
          <ListRow
            key={index}
            icon={phone ? 'phone' : 'link'}
            title={name}
            detail={[phone ?? url, hours].filter(Boolean).join(' · ')}
            opens={Boolean(open)}
            onPress={open}
          />
        );
      })}
      <Caption>
        {t(
          'Nobody monitors your entries. In an emergency, call your local emergency number.',
          '입력한 내용을 지켜보는 사람은 없어요. 응급 상황에는 바로 응급 전화로 연락하세요.',
        )}
      </Caption>
    </Stack>
  );
}
