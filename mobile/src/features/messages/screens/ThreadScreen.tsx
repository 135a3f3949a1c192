import type { ScreenProps } from '@core/routes';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';

import { ThreadView } from '../components/ThreadView';
import { useConversationDetails } from '../hooks/useConversationDetails';
import { useQuote } from '../hooks/useQuote';
import { messagesRoutes } from '../routes';

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  const read = useConversationDetails(params.id);
  useQuote(params.quote, read.isFetching ? undefined : read.data?.other);

  if (read.data) return <ThreadView conversation={read.data} />;
  return (
    <Screen title={messagesRoutes.Thread.title}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
