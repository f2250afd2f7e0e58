import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { SwitchRow } from '@/components/Alerts/SwitchRow';
import { TermsFields } from '@/components/shared/TermsFields';
import { FormText } from '@/components/ui/TextField';
import { MoreTerms } from './MoreTerms';
import type { StopTermsText } from './terms-fields';
import type { BrokerTerms } from './useBrokerTerms';

interface Props<Values extends StopTermsText, Output> extends Pick<BrokerTerms, 'remembering'> {
  control: Control<Values, unknown, Output>;
}

export function StopTerms<Values extends StopTermsText, Output>(props: Props<Values, Output>): ReactElement {
  const control = props.control as unknown as Control<StopTermsText>;
  const { remembering } = props;
  return (
    <>
      <TermsFields control={control} freeMin="freeMin" rate="rateCents" />
      <MoreTerms control={control}>
        <FormText
          control={control}
          name="agreedCents"
          label="Agreed amount ($)"
          hint="For this stop only. It replaces the math."
          inputMode="decimal"
          placeholder="None"
        />
        <FormText
          control={control}
          name="agreedReason"
          label="Reason for it"
          hint="Such as agreed by phone, or truck ordered and not used."
        />
      </MoreTerms>
      {remembering && (
        <SwitchRow
          icon="bookmark-outline"
          title="Remember these terms"
          subtitle={`For your next stop with ${remembering.brokerName}`}
          isOn={remembering.isOn}
          isLocked={false}
          onPress={remembering.toggle}
        />
      )}
    </>
  );
}
