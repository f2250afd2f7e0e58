import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  InteractionManager,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, SIZES, useColors } from '@/styles/theme';
import { Header, type HeaderProps } from './Header';
import { ScrollerContext } from './reveal-error';
import { Skeleton } from './Skeleton';
import { useScreenful } from './useScreenful';

interface FrameProps extends HeaderProps {
  /** The screen's main action, which stays in view above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface Refreshable {
  onRefresh?: () => Promise<unknown>;
}

/** The header and footer around a body that fills the rest and does not scroll by itself. */
export function ScreenFrame({ footer, children, ...header }: FrameProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Header {...header} />
      <View style={styles.body}>{children}</View>
      {!!footer && <View style={[styles.footer, { paddingBottom: Math.max(bottom, 12) }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

type Scrolling = Pick<ScrollViewProps, 'refreshControl' | 'keyboardShouldPersistTaps' | 'tabIndex'> & {
  contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
};

function useScrolling({ onRefresh }: Refreshable, hasFooter: boolean): Scrolling {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isUnderTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const paddingBottom = hasFooter ? SIZES.gap : bottom + (isUnderTabBar ? SIZES.tabBar + 32 : 24);
  return {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: { paddingHorizontal: SIZES.gutter, paddingBottom },
    refreshControl: onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[colors.green]} />,
  };
}

/** A scrolling stack of cards. The first rides up over the header, so it should be a card too. */
export function Screen({ children, onRefresh, ...frame }: FrameProps & Refreshable): ReactElement {
  const styles = useStyles();
  const scrolling = useScrolling({ onRefresh }, !!frame.footer);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scroller = useMemo(() => ({ scroll, content }), []);
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scroll} {...scrolling}>
        <View ref={content} style={styles.stack}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListProps<Item> extends FrameProps, Refreshable {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  keyOf(item: Item): string;
  empty: ReactElement;
  /** Until the first items are read. A list laid out without them would only be laid out again. */
  isLoading?: boolean;
  onEndReached?(): void;
}

// In a browser a list waits for an idle callback before it draws more, and after a scroll Chromium may give none.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);

/** The header and the first card, which holds a search or a note. */
const HEIGHT_ABOVE = 180;

/** A long list of `ListCard`s. `children` scroll with it, above the first item. */
export function ListScreen<Item>(props: ListProps<Item>): ReactElement {
  const { items, renderItem, keyOf, empty, isLoading, onEndReached, onRefresh, children, ...frame } = props;
  const styles = useStyles();
  const scrolling = useScrolling({ onRefresh }, !!frame.footer);
  const screenful = useScreenful(HEIGHT_ABOVE);
  return (
    <ScreenFrame {...frame}>
      {isLoading ? (
        <View style={scrolling.contentContainerStyle}>
          <Skeleton />
        </View>
      ) : (
        <FlatList
          {...scrolling}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          keyExtractor={keyOf}
          initialNumToRender={screenful}
          // Small batches leave room for a tap between them.
          maxToRenderPerBatch={4}
          windowSize={5}
          onEndReachedThreshold={1}
          onEndReached={onEndReached}
          ListHeaderComponent={children ? <View style={[styles.stack, styles.listHeader]}>{children}</View> : null}
          ListEmptyComponent={empty}
        />
      )}
    </ScreenFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, marginTop: -SIZES.headerOverlap },
  stack: { gap: SIZES.gap },
  listHeader: { marginBottom: SIZES.gap },
  footer: { paddingHorizontal: SIZES.gutter, paddingTop: 8, gap: 8 },
}));
