import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, ConnectionHint, GUTTER, IconButton } from '@/shared/ui';
import type { ThreadRow } from '../domain/threadRows';
import { useOlderMessages } from '../hooks/useMessages';
import { MessageRow } from './MessageRow';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const INITIAL_ROW_COUNT = 20;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});

type Props = { projectId: string; rows: ThreadRow[] };

/** The list is inverted: offset 0 is the newest message, and its end is the oldest. */
export function MessageList({ projectId, rows }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const older = useOlderMessages(projectId, rows.at(-1)?.message.sequence ?? 0);
  const lastOwnId = rows[0]?.isOwn ? rows[0].message.id : null;

  useEffect(() => {
    if (lastOwnId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [lastOwnId]);

  const olderButton = (
    <View>
      <Button
        variant="link"
        label={t(older.hasFailed ? 'messages.olderFailed' : 'messages.older')}
        isLoading={older.isLoading}
        needsConnection
        onPress={older.loadPage}
      />
      <ConnectionHint />
    </View>
  );

  return (
    // The margin lets the bubbles scroll up to the line under the project's tabs.
    <View className="-mt-3 flex-1">
      <FlatList
        ref={listRef}
        inverted
        testID="message-list"
        data={rows}
        keyExtractor={row => row.message.id}
        renderItem={({ item }) => <MessageRow row={item} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onEndReached={() => !older.hasFailed && older.loadPage()}
        ListFooterComponent={older.hasMore ? olderButton : null}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label={t('messages.latest')}
          variant="outlined"
          className="absolute bottom-3 right-5"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </View>
  );
}
