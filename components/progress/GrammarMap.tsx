import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { DividedCard } from '@/components/common/Section';
import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess } from '@/rules/access';
import { listGrammarPoints, type GrammarPoint } from '@/rules/grammar-map';
import type { Lesson } from '@/types/pack';
import { formatCount } from '@/utils/format';

const COLLAPSED_POINT_COUNT = 8;

function describeEvidence({ accuracyPercent, lapseCount, correctionCount }: GrammarPoint): string {
  return [
    accuracyPercent === null ? 'Lesson not done yet' : `${accuracyPercent}% first try`,
    lapseCount > 0 && formatCount(lapseCount, 'repeat mistake'),
    correctionCount > 0 && formatCount(correctionCount, 'chat correction'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function GrammarMap(): ReactNode {
  const course = useCourse();
  const ownership = useOwnership();
  const [isExpanded, setIsExpanded] = useState(false);
  const [noteLesson, setNoteLesson] = useState<Lesson | null>(null);
  const points = listGrammarPoints(course);
  if (points.length === 0)
    return (
      <Notice
        tone="info"
        message="Finish a lesson, and each grammar point will show here as solid or shaky."
      />
    );

  /** A point met in chat before its lesson is open can only show its note. */
  function openLesson(lesson: Lesson): void {
    if (getLessonAccess(course, lesson, ownership) === 'needs-previous-lesson')
      setNoteLesson(lesson);
    else router.navigate(`/lesson/${lesson.id}`);
  }

  const shownPoints = isExpanded ? points : points.slice(0, COLLAPSED_POINT_COUNT);
  return (
    <>
      <DividedCard>
        {shownPoints.map((point) => (
          <Row
            key={point.lesson.id}
            title={point.lesson.title}
            subtitle={describeEvidence(point)}
            trailing={
              point.isShaky ? (
                <Badge label="Shaky" hue="amber" icon="alert-outline" />
              ) : (
                <Badge label="Solid" hue="green" icon="check" />
              )
            }
            onPress={() => openLesson(point.lesson)}
          />
        ))}
      </DividedCard>
      {shownPoints.length < points.length && (
        <PillButton
          label={`Show all ${points.length}`}
          emphasis="quiet"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {noteLesson && <GrammarSheet lesson={noteLesson} onClose={() => setNoteLesson(null)} />}
    </>
  );
}
