import type { BillingPlan } from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PlanOffer } from '@/device/billing/port';
import { makeStyles, SIZES } from '@/styles/theme';
import { PLAN_WORDS, savingPercent } from './pitch';

interface Props {
  offers: PlanOffer[];
  chosen: BillingPlan;
  onChoose(plan: BillingPlan): void;
}

export function PlanChoices({ offers, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.choices}>
      {offers.map((offer) => {
        const { name, period } = PLAN_WORDS[offer.plan];
        const isChosen = offer.plan === chosen;
        const saving = savingPercent(offer, offers);
        return (
          <Touchable
            key={offer.plan}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(offer.plan)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={22} />
            <View style={styles.words}>
              <Wrap>
                <Text variant="strong">{name}</Text>
                {saving > 0 && <Tag label={`Save ${saving}%`} />}
              </Wrap>
              <Text variant="figure">{`${offer.price} / ${period}`}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  choices: { gap: 8 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: SIZES.controlRadius,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.green },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
}));
