import { formatDate, formatMoney, paymentsOf, type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';

export function PaymentsCard({ claim }: { claim: Claim }): ReactElement | null {
  const navigation = useAppNavigation();
  const { device } = useAccount();
  const payments = paymentsOf(claim);
  if (payments.length === 0) return null;
  return (
    <Card title="Payments">
      {payments.map(({ id, cents, receivedAt }) => (
        <Row
          key={id}
          icon="cash-outline"
          title={formatMoney(cents)}
          subtitle={formatDate(receivedAt, device.timeZone())}
          onPress={() => navigation.navigate('MarkPaid', { claimId: claim.id, paymentId: id })}
        />
      ))}
    </Card>
  );
}
