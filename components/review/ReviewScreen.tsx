import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge } from '@/components/common/Badge';
import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';
import { RichText } from '@/components/common/RichText';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/use-activity';
import { useDeck, usePack } from '@/hooks/use-course';
import { findCardExercise, type Deck } from '@/rules/cards';
import { formatPrompt } from '@/rules/exercise-display';
import { findLesson } from '@/rules/pack-lookup';
import type { MistakeCard } from '@/types/progress';
import { formatRelativeDate } from '@/utils/dates';
import { formatCount } from '@/utils/format';
import { goHome } from '@/utils/navigation';

import { ReviewSession } from './ReviewSession';

function UpcomingCard({ card }: { card: MistakeCard }): ReactNode {
  const pack = usePack();
  const today = useToday();
  const exercise = findCardExercise(pack, card);
  if (!exercise) return null;
  return (
    <Row
      title={
        exercise.hint === undefined ? (
          <RichText>{exercise.prompt}</RichText>
        ) : (
          <TargetText text={formatPrompt(exercise.prompt)} size={16} isRowTitle />
        )
      }
      subtitle={exercise.hint?.replaceAll('*', '') ?? findLesson(pack, card.source.lessonId)?.title}
      trailing={<Badge label={formatRelativeDate(card.dueDate, today)} hue="slate" />}
    />
  );
}

function describeDeck({ due, upcoming }: Deck, hasFinishedSession: boolean): EmptyStateProps {
  if (hasFinishedSession) {
    const remainder = due.length > 0 ? ` ${formatCount(due.length, 'more card')} due.` : '';
    return {
      icon: 'check-bold',
      hue: 'green',
      title: 'Review done',
      message: `Today counts towards your streak.${remainder}`,
    };
  }
  if (due.length > 0)
    return {
      icon: 'cards-outline',
      title: `${formatCount(due.length, 'card')} due`,
      message: 'A session is up to ten cards, and counts towards your streak.',
    };
  if (upcoming.length > 0)
    return {
      icon: 'calendar-check-outline',
      title: 'No cards due today',
      message: 'Each mistake comes back just as you might forget it.',
    };
  return {
    icon: 'cards-outline',
    title: 'No mistakes to review yet',
    message: 'Answers that you miss in lessons will come back here.',
  };
}

export function ReviewScreen(): ReactNode {
  const deck = useDeck();
  const [phase, setPhase] = useState<'overview' | 'session' | 'finished'>('overview');
  if (phase === 'session') return <ReviewSession onFinish={() => setPhase('finished')} />;

  const action =
    deck.due.length > 0
      ? { label: 'Start review', onPress: () => setPhase('session') }
      : { label: 'Go to Home', onPress: goHome };
  const summary = <EmptyState {...describeDeck(deck, phase === 'finished')} action={action} />;
  if (deck.upcoming.length === 0) return <Screen title="Review">{summary}</Screen>;
  return (
    <Screen title="Review" hasOwnScrolling>
      <FlashList
        tabIndex={0}
        data={deck.upcoming}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => <UpcomingCard card={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <VStack style={styles.header}>
            {summary}
            <Section title="Coming up" />
          </VStack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.md } });
