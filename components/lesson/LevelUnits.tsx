import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row, type RowProps } from '@/components/common/Row';
import { DividedCard, Section } from '@/components/common/Section';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCourse } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess, type LessonAccess } from '@/rules/access';
import type { Level } from '@/types/language';
import type { Lesson } from '@/types/pack';

const ACCESS_STYLES: Record<LessonAccess, Pick<RowProps, 'icon' | 'hue' | 'subtitle'>> = {
  completed: { icon: 'check-bold', hue: 'green', subtitle: 'Completed · tap to replay' },
  available: { icon: 'play', hue: 'purple', subtitle: 'Available' },
  'needs-previous-lesson': {
    icon: 'lock-clock',
    hue: 'slate',
    subtitle: 'Locked · lessons open in order',
  },
  'needs-purchase': { icon: 'lock-outline', hue: 'slate', subtitle: 'Locked · in the full course' },
};

function LessonRow({ lesson, access }: { lesson: Lesson; access: LessonAccess }): ReactNode {
  const styles = useStyles();
  if (access === 'needs-previous-lesson')
    return (
      <Row title={<Label color="mutedText">{lesson.title}</Label>} {...ACCESS_STYLES[access]} />
    );
  return (
    <View style={access === 'available' && styles.available}>
      <Row
        title={lesson.title}
        {...ACCESS_STYLES[access]}
        onPress={() => router.navigate(`/lesson/${lesson.id}`)}
      />
    </View>
  );
}

interface Props {
  level: Level;
  currentLesson: Lesson | undefined;
}

/** One level's units and lessons, opened at `currentLesson` if the level holds it. */
export function LevelUnits({ level, currentLesson }: Props): ReactNode {
  const styles = useStyles();
  const course = useCourse();
  const ownership = useOwnership();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const units = course.pack.units.filter((unit) => unit.level === level);
  const listLessons = (unitId: string): Lesson[] =>
    course.pack.lessons.filter((lesson) => lesson.unitId === unitId);

  /** Takes the layout of the current unit, and leaves the preceding row in view. */
  function scrollToCurrentLesson({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!currentLesson || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const unitLessons = listLessons(currentLesson.unitId);
    const topRowIndex = Math.max(0, unitLessons.indexOf(currentLesson) - 1);
    const meanRowHeight = layout.height / unitLessons.length;
    scrollRef.current?.scrollTo({ y: layout.y + topRowIndex * meanRowHeight, animated: false });
  }

  // Not virtualised: a list that estimates row heights opens short of the current lesson.
  return (
    <ScrollView ref={scrollRef} tabIndex={0}>
      {units.map(({ id, title }) => (
        <View
          key={id}
          onLayout={id === currentLesson?.unitId ? scrollToCurrentLesson : undefined}
          style={styles.unit}
        >
          <Section title={title}>
            <DividedCard>
              {listLessons(id).map((lesson) => (
                <LessonRow
                  key={lesson.id}
                  lesson={lesson}
                  access={getLessonAccess(course, lesson, ownership)}
                />
              ))}
            </DividedCard>
          </Section>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  unit: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  available: { borderRadius: RADIUS.card, backgroundColor: palette.primarySoft },
}));
