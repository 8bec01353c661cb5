import { use, useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/state/services';
import { ON_SKY } from '@/theme/colors';
import { CARD_GAP, GUTTER } from '@/theme/layout';

import { useLayout } from '../../useLayout';
import { PageActiveContext, PageCompleteContext } from './pageState';

interface PageScrollViewProps {
  onRefresh(): Promise<void>;
  children: ReactNode;
}

/** A page's scroll view with pull to refresh. */
export function PageScrollView({ onRefresh, children }: PageScrollViewProps) {
  const { RefreshControl } = useServices();
  const { contentBottom } = useLayout();
  const isActive = use(PageActiveContext);
  const [isScrolled, setIsScrolled] = useState(false);
  const isComplete = useDeferredValue(isActive || isScrolled);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <ScrollView
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={100}
      tabIndex={isActive ? 0 : -1}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: contentBottom }]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={ON_SKY.text}
        />
      }
    >
      <PageCompleteContext value={isComplete}>{children}</PageCompleteContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP, paddingHorizontal: GUTTER } });
