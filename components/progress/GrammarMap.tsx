import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconAction } from '@/components/common/IconAction';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { DividedCard } from '@/components/common/Section';
import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess } from '@/rules/access';
import { listGrammarPoints, type GrammarPoint } from '@/rules/grammar-map';
import { formatCount } from '@/utils/format';

const COLLAPSED_POINT_COUNT = 3;

function describeEvidence({ accuracyPercent, lapseCount, correctionCount }: GrammarPoint): string {
  return [
    accuracyPercent === null ? 'Lesson not done yet' : `${accuracyPercent}% first try`,
    lapseCount > 0 && formatCount(lapseCount, 'repeat mistake'),
    correctionCount > 0 && formatCount(correctionCount, 'chat correction'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A point met in chat before its lesson is open can only show its note. */
function GrammarPointRow({ point }: { point: GrammarPoint }): ReactNode {
  const { lesson, isShaky } = point;
  const access = getLessonAccess(useCourse(), lesson, useOwnership());
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  return (
    <>
      <Row
        title={lesson.title}
        subtitle={describeEvidence(point)}
        detail={<Badge label={isShaky ? 'Shaky' : 'Solid'} hue={isShaky ? 'amber' : 'green'} />}
        onPress={() =>
          access === 'needs-previous-lesson'
            ? setIsNoteOpen(true)
            : router.navigate(`/lesson/${lesson.id}`)
        }
      />
      {isNoteOpen && <GrammarSheet lesson={lesson} onClose={() => setIsNoteOpen(false)} />}
    </>
  );
}

export function GrammarMap(): ReactNode {
  const points = listGrammarPoints(useCourse());
  const [isExpanded, setIsExpanded] = useState(false);
  if (points.length === 0)
    return (
      <Notice
        tone="info"
        message="Finish a lesson, and each grammar point will show here as solid or shaky."
      />
    );

  const shownPoints = isExpanded ? points : points.slice(0, COLLAPSED_POINT_COUNT);
  return (
    <DividedCard>
      {shownPoints.map((point) => (
        <GrammarPointRow key={point.lesson.id} point={point} />
      ))}
      {shownPoints.length < points.length && (
        <IconAction
          label={`Show all ${points.length}`}
          color="primary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DividedCard>
  );
}
