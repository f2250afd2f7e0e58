import { formatPlural, type Rating, type StopDetail, type TargetType } from '@detention/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showError } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { ratingOf } from '@/stores/directory/scores';
import { useAccount } from '@/stores/hooks';
import { SIZES } from '@/styles/theme';

const STARS = [1, 2, 3, 4, 5];
const TYPING_PAUSE_MS = 1_000;

export function RatingCard({ detail }: { detail: StopDetail }): ReactElement | null {
  if (!detail.facility && !detail.broker) return null;
  return (
    <Card title="Rate this stop">
      <Text variant="small" color="secondary">
        A rating publishes the name, the MC number or city, and the totals. Other drivers never see who rated, or a
        comment, email, pin or load.
      </Text>
      <TargetRating detail={detail} targetType="facility" />
      <TargetRating detail={detail} targetType="broker" />
    </Card>
  );
}

function TargetRating({ detail, targetType }: { detail: StopDetail; targetType: TargetType }): ReactElement | null {
  const { scores } = useAccount();
  const target = detail[targetType];
  const rating = ratingOf(detail, targetType);
  if (!target) return null;
  return (
    <View>
      <Text variant="strong">{target.name}</Text>
      <View role="radiogroup" aria-label={`Rate the ${targetType}`} style={styles.stars}>
        {STARS.map((stars) => {
          const isLit = stars <= (rating?.stars ?? 0);
          return (
            <Touchable
              key={stars}
              role="radio"
              aria-label={formatPlural(stars, 'star')}
              aria-checked={stars === rating?.stars}
              onPress={() => scores.rate(detail.stop.id, targetType, { stars })}
              style={styles.star}
            >
              <Icon name={isLit ? 'star' : 'star-outline'} size={32} color={isLit ? 'billableBar' : 'outline'} />
            </Touchable>
          );
        })}
      </View>
      {rating && <Comment key={rating.id + rating.targetId} rating={rating} />}
    </View>
  );
}

/** Saves by itself, also when the driver leaves the screen in mid-pause. */
function Comment({ rating }: { rating: Rating }): ReactElement {
  const { scores } = useAccount();
  const [typed, setTyped] = useState<string | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function type(text: string): void {
    setTyped(text);
    clearTimeout(timer.current);
    const save = (): Promise<void> => scores.rate(rating.stopId, rating.targetType, { comment: text.trim() || null });
    timer.current = setTimeout(() => save().catch(showError), TYPING_PAUSE_MS);
  }

  function remove(): Promise<void> {
    clearTimeout(timer.current);
    return scores.removeRating(rating);
  }

  return (
    <>
      <TextField
        label={`Comment on the ${rating.targetType} (optional)`}
        hint={typed !== null && typed.trim() === (rating.comment ?? '') ? 'Saved' : 'Only you see it.'}
        value={typed ?? rating.comment ?? ''}
        onChangeText={type}
        maxLength={500}
        multiline
      />
      <Button kind="quiet" label={`Remove ${rating.targetType} rating`} onPress={remove} />
    </>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'space-between' },
  star: { flexGrow: 1, minWidth: SIZES.target, alignItems: 'center', justifyContent: 'center' },
});
