import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/state/services';
import { ON_SKY } from '@/theme/colors';
import { CARD_GAP, GUTTER } from '@/theme/layout';

import { useLayout } from '../../useLayout';
import { PageStateContext } from './pageState';

interface PageScrollViewProps {
  onRefresh(): Promise<void>;
  children: ReactNode;
}

/** A page's scroll view with pull to refresh. It returns to its top once the page is far away. */
export function PageScrollView({ onRefresh, children }: PageScrollViewProps) {
  const { RefreshControl } = useServices();
  const { contentBottom } = useLayout();
  const { isActive, isComplete } = use(PageStateContext);
  const scrollRef = useRef<ScrollView>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!isComplete) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isComplete]);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <ScrollView
      ref={scrollRef}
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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP, paddingHorizontal: GUTTER } });
