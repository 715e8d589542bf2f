import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { DividedCard, Section } from '@/components/common/Section';
import { TextDifference } from '@/components/common/TextDifference';
import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import { SPACING } from '@/constants/theme';
import type { CorrectionGroup } from '@/rules/recap';
import { formatCount } from '@/utils/format';

const COLLAPSED_GROUP_COUNT = 5;
const COLLAPSED_CORRECTIONS_PER_GROUP = 3;

interface GroupCardProps {
  group: CorrectionGroup;
  isExpanded: boolean;
}

function GroupCard({ group: { lesson, corrections }, isExpanded }: GroupCardProps): ReactNode {
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const shownCorrections = isExpanded
    ? corrections
    : corrections.slice(-COLLAPSED_CORRECTIONS_PER_GROUP);
  return (
    <>
      <DividedCard>
        <Row
          icon="book-open-variant"
          hue="amber"
          title={lesson?.title ?? 'Other points'}
          subtitle={formatCount(corrections.length, 'correction')}
          onPress={lesson && (() => setIsNoteOpen(true))}
        />
        {shownCorrections.map(({ original, corrected }, index) => (
          <View key={index} style={styles.correction}>
            <TextDifference
              before={original}
              after={corrected}
              beforeLabel="You wrote"
              afterLabel="Corrected"
            />
          </View>
        ))}
      </DividedCard>
      {isNoteOpen && lesson && (
        <GrammarSheet lesson={lesson} onClose={() => setIsNoteOpen(false)} />
      )}
    </>
  );
}

/** A long conversation first shows its commonest grammar points, with their latest corrections. */
export function RecapCorrections({ groups }: { groups: CorrectionGroup[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  const isCollapsible =
    groups.length > COLLAPSED_GROUP_COUNT ||
    groups.some(({ corrections }) => corrections.length > COLLAPSED_CORRECTIONS_PER_GROUP);
  return (
    <Section title="Corrections">
      {groups.length === 0 && (
        <Notice tone="success" message="No corrections in this conversation." />
      )}
      {shownGroups.map((group) => (
        <GroupCard key={group.lesson?.id ?? 'other'} group={group} isExpanded={isExpanded} />
      ))}
      {isCollapsible && !isExpanded && (
        <PillButton
          label="Show all corrections"
          emphasis="quiet"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  correction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
