import { Button } from '@sparegryde/client/components/ui/button';
import { Card } from '@sparegryde/client/components/ui/card';
import { Notice } from '@sparegryde/client/components/ui/notice';
import { Text } from '@sparegryde/client/components/ui/text';
import { useRequest } from '@sparegryde/client/hooks/use-request';
import type { ReactElement } from 'react';
import { fetchMailMessages } from './dev-control';

const MAX_SHOWN_MESSAGE_COUNT = 20;

export function MailPanel(): ReactElement {
  const { data: messages, error, retry } = useRequest(fetchMailMessages);
  return (
    <>
      <Button
        variant="tonal"
        size="small"
        icon="refresh"
        label="Refresh"
        isLoading={messages === null && error === null}
        onPress={retry}
      />
      {error !== null && <Notice tone="error" message={String(error)} />}
      {messages?.length === 0 && <Notice message="The SMTP test server has received no mail." />}
      {messages?.slice(0, MAX_SHOWN_MESSAGE_COUNT).map(({ to, subject, text }) => (
        <Card key={`${to} ${text}`} className="gap-1">
          <Text variant="caption">{to}</Text>
          <Text variant="bodyStrong" selectable>
            {subject}
          </Text>
          <Text variant="secondary" selectable>
            {text.trim()}
          </Text>
        </Card>
      ))}
    </>
  );
}
