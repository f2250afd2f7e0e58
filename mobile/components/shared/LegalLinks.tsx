import type { ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';

export const LINK_STYLE = { paddingHorizontal: 9 };

/** The server's Terms and Privacy pages, after any other link that shares their line. */
export function LegalLinks({ serverUrl, children }: { serverUrl: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.links}>
      {children}
      <Button kind="quiet" label="Terms" onPress={() => Linking.openURL(`${serverUrl}/terms`)} style={LINK_STYLE} />
      <Button kind="quiet" label="Privacy" onPress={() => Linking.openURL(`${serverUrl}/privacy`)} style={LINK_STYLE} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -10 },
});
