import { joinAddresses, mendAddresses, splitAddresses, type Mailed } from '@detention/core';
import { useState } from 'react';

export interface AddressMending {
  /** For a `SwitchRow`. Null unless the driver has typed over a saved address that was turned away. */
  offer: { title: string; subtitle: string; isOn: boolean; onPress(): void } | null;
  /** The broker's new list, while the offer is switched on. */
  mended: string | null;
}

export function useAddressMending(mailed: Mailed | null, saved: string, typed: string | undefined): AddressMending {
  const [isOn, setOn] = useState(true);
  const mend = mailed && typed ? mendAddresses(mailed, splitAddresses(saved), splitAddresses(typed)) : null;
  return {
    offer: mend && {
      title: 'Save for this broker',
      subtitle: `In place of ${joinAddresses(mend.dropped)}`,
      isOn,
      onPress: () => setOn(!isOn),
    },
    mended: mend && isOn ? joinAddresses(mend.mended) : null,
  };
}
