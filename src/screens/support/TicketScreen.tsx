import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { useTicket, type Ticket } from '../../hooks/useTickets';
import type { RouteProps } from '../../navigation/types';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { ThreadSkeleton } from './ThreadSkeleton';
import { TicketStatusPill } from './TicketStatusPill';
import { TicketSummary } from './TicketSummary';
import { useScrollToLatest } from './useScrollToLatest';

/** Lifts the latest messages above the keyboard. */
function ThreadScrollView(scrollProps: ComponentProps<typeof KeyboardChatScrollView>): ReactElement {
  return <KeyboardChatScrollView offset={useBottomInset()} {...scrollProps} />;
}

function Thread({ ticket, onRefresh }: { ticket: Ticket; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('support');
  const { formatDateTime } = useFormatters();
  const { status, messages } = ticket;
  const lastSender = messages.at(-1)?.from;
  const isWaiting = status === 'open' && lastSender === 'user';
  const scrollProps = useScrollToLatest<Ticket['messages'][number]>(messages.length);

  return (
    <VirtualList
      {...scrollProps}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageBubble message={item} />}
      renderScrollComponent={(props) => <ThreadScrollView {...props} />}
      keyboardDismissMode="interactive"
      ListHeaderComponent={
        <>
          <DetailHeader
            status={<TicketStatusPill status={status} lastSender={lastSender} />}
            title={t(`topics.${ticket.topic}.title`)}
            subtitle={t('thread.openedAt', { time: formatDateTime(ticket.createdAt) })}
          />
          <TicketSummary ticket={ticket} />
        </>
      }
      ListFooterComponent={
        <AppText variant="small" color="textSecondary" align="center" style={styles.note}>
          {isWaiting && t('thread.waiting')}
          {status === 'closed' && t('thread.closed')}
        </AppText>
      }
      onRefresh={onRefresh}
    />
  );
}

export function TicketScreen({ route }: RouteProps<'Ticket'>): ReactElement {
  const { ticketId } = route.params;
  const { t } = useTranslation('support');
  const query = useTicket(ticketId);

  return (
    <Screen
      header={<Header title={t('list.title')} subtitle={query.data?.reference} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={query.data && <MessageComposer key={ticketId} ticketId={ticketId} />}
    >
      <QueryContent query={query} skeleton={<ThreadSkeleton />}>
        {(ticket) => <Thread ticket={ticket} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
