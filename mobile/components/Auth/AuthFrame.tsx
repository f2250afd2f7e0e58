import { useFonts } from 'expo-font';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { makeStyles } from '@/styles/theme';
import { BRAND_FONT, TYPE } from '@/styles/typography';

/** The emblem and title above each signed-out form. */
export function AuthFrame({ message, children }: { message: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [hasBrandFont] = useFonts(BRAND_FONT);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar style="auto" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: top + 24, paddingBottom: bottom + 16 }]}
      >
        <View style={styles.brand}>
          <Image source={require('@/assets/icon.png')} style={styles.emblem} accessibilityLabel="" />
          <Text variant={hasBrandFont ? 'brand' : 'title'} style={styles.name} role="heading" center>
            Detention Pay
          </Text>
          <Text color="secondary" center>
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingHorizontal: 24 },
  brand: { alignItems: 'center', gap: 6, marginBottom: 10 },
  // As high before its font has loaded as after.
  name: { lineHeight: TYPE.brand.lineHeight },
  emblem: { width: 72, height: 72, borderRadius: 18 },
}));
