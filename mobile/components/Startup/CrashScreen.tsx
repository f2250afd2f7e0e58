import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { messageOf } from '@/stores/errors';
import { makeStyles, SIZES } from '@/styles/theme';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={useStyles().middle}>
      <EmptyState
        icon="warning-outline"
        tone="red"
        title="Something went wrong"
        message={`${messageOf(error)}\n\nStamps that you have made are safe.`}
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(() => ({ middle: { flexGrow: 1, justifyContent: 'center', padding: SIZES.gutter } }));
