import { formatDate, formatMoney, paymentsOf, surplusCents, type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/stores/hooks';

export function PaymentsCard({ claim }: { claim: Claim }): ReactElement | null {
  const navigation = useAppNavigation();
  const { device } = useAccount();
  const payments = paymentsOf(claim);
  const surplus = surplusCents(claim);
  if (payments.length === 0) return null;
  return (
    <Card title="Payments">
      {surplus > 0 && (
        <Text variant="smallStrong" color="amber">
          {formatMoney(surplus)} more than you billed. If one is wrong or here twice, tap it to mend or remove it.
        </Text>
      )}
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
