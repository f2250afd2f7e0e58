import { timesText, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { copyText } from '@/device/clipboard';

/** For a broker who takes requests in their own app. */
export function CopyTimesButton({ detail }: { detail: StopDetail }): ReactElement {
  async function copy(): Promise<void> {
    await copyText(timesText(detail));
    showToast({ title: 'Times copied', message: "Paste them into the broker's app.", icon: 'copy-outline' });
  }
  return <Button kind="secondary" icon="copy-outline" label="Copy times" onPress={copy} />;
}
