import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { QueryView } from './QueryView';

/** The footer of a paged list: a spinner while the next page loads, or its error with a retry. */
export function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('states.loading')}
        color={colors.textMuted}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View style={styles.pageError}>
        <ErrorNotice error={query.error} />
        <Button variant="secondary" label={t('actions.retry')} onPress={query.fetchNextPage} />
      </View>
    );
  }
  return null;
}

/**
 * The content of a `<Screen isScrollable={false}>`: a list that loads pages as it scrolls, with pull
 * to refresh and its loading, error and empty states. Other props go to the `FlatList`.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../hooks/usePagedList').usePagedList>} props.list
 * @param {import('react').ReactElement} [props.header] Scrolls with the items.
 * @param {import('react').ReactNode} props.skeleton
 * @param {import('react').ReactNode} props.empty
 */
export function PagedList({ list, header, skeleton, empty, ...flatListProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <FlatList
      data={list.items}
      keyboardShouldPersistTaps="handled"
      onEndReached={list.loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.textMuted}
        />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={list.query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={list.query} />}
      contentContainerStyle={[styles.content, !isAboveTabBar && { paddingBottom: insets.bottom }]}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  pageError: { gap: spacing.sm },
});
