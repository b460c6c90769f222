import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useRefreshControl } from './use-refresh-control';

export interface ScreenProps extends Partial<ScreenHeaderProps>, ScreenFrameProps {
  onRefresh?(): unknown;
}

/** A scrolling page. Without `title` it has no header. */
export function Screen({
  title,
  footer,
  fab,
  onRefresh,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const contentPadding = useContentPadding({ footer, fab });
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenFrame footer={footer} fab={fab}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
