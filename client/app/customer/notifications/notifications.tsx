import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AlertPermissionNotice } from '@/components/alert-permission-notice';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-fallback';
import { contentStyle, Screen } from '@/components/screen';
import { useUnread } from '@/hooks/notifications/use-unread';
import { useLanguage } from '@/hooks/use-language';
import { itemsOf } from '@/services/api/api';
import { useNotificationsInfiniteQuery } from '@/services/api/notifications';
import { space } from '@/theme';

import { NotificationCard } from './notification-card';

/** Opening the list reads everything in it, so what was unread stays marked for this visit. */
function useNewThisVisit(): string[] {
  const [ids, setIds] = useState<string[]>([]);
  const arrived = useUnread()
    .map(({ id }) => id)
    .filter((id) => !ids.includes(id));
  if (arrived.length > 0) setIds([...ids, ...arrived]);
  return ids;
}

export function NotificationsScreen(): ReactElement {
  const { t } = useLanguage();
  const query = useNotificationsInfiniteQuery();
  const newIds = useNewThisVisit();

  return (
    <Screen title={t('notifications.title')} scroll={false}>
      <FlatList
        data={itemsOf(query.data)}
        extraData={newIds}
        contentContainerStyle={[contentStyle(), styles.list]}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            isNew={newIds.includes(item.id)}
          />
        )}
        ListHeaderComponent={AlertPermissionNotice}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="bell"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <QueryFallback query={query} heights={[96]} />
          ) : null
        }
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});
