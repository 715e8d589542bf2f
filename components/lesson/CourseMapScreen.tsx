import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Row, type RowProps } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { SPACING } from '@/constants/theme';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess, type LessonAccess } from '@/rules/access';
import { findCurrentLesson, isLessonFinished } from '@/rules/course-progress';
import type { Unit } from '@/types/pack';

const ACCESS_STYLES: Record<LessonAccess, Pick<RowProps, 'icon' | 'hue' | 'subtitle'>> = {
  completed: { icon: 'check-bold', hue: 'green', subtitle: 'Completed · tap to replay' },
  available: { icon: 'play', hue: 'purple', subtitle: 'Available' },
  'needs-previous-lesson': { icon: 'lock-outline', hue: 'slate', subtitle: 'Locked' },
  'needs-purchase': { icon: 'lock-outline', hue: 'slate', subtitle: 'Locked · in the full course' },
};

function UnitLessons({ unit }: { unit: Unit }): ReactNode {
  const course = useCourse();
  const ownership = useOwnership();
  const lessons = course.pack.lessons.filter((lesson) => lesson.unitId === unit.id);
  return (
    <Section title={`${unit.level} · ${unit.title}`}>
      <DividedCard>
        {lessons.map((lesson) => {
          const access = getLessonAccess(course, lesson, ownership);
          const openLesson = (): void => router.navigate(`/lesson/${lesson.id}`);
          return (
            <Row
              key={lesson.id}
              title={lesson.title}
              {...ACCESS_STYLES[access]}
              onPress={access === 'needs-previous-lesson' ? undefined : openLesson}
            />
          );
        })}
      </DividedCard>
    </Section>
  );
}

export function CourseMapScreen(): ReactNode {
  const { language, pack, progress } = useCourse();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const currentLesson = findCurrentLesson(pack, progress);
  const finishedCount = pack.lessons.filter(({ id }) => isLessonFinished(progress, id)).length;

  /** Takes the layout of the current unit, and leaves the preceding row in view. */
  function scrollToCurrentLesson({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!currentLesson || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const unitLessons = pack.lessons.filter(({ unitId }) => unitId === currentLesson.unitId);
    const topRowIndex = Math.max(0, unitLessons.indexOf(currentLesson) - 1);
    const meanRowHeight = layout.height / unitLessons.length;
    scrollRef.current?.scrollTo({ y: layout.y + topRowIndex * meanRowHeight, animated: false });
  }

  return (
    <Screen
      title="Course map"
      subtitle={`${language.englishName} · ${finishedCount} of ${pack.lessons.length} lessons`}
      hasOwnScrolling
    >
      {/* Not virtualised: a list that estimates row heights opens short of the current lesson. */}
      <ScrollView ref={scrollRef}>
        {pack.units.map((unit) => (
          <View
            key={unit.id}
            onLayout={unit.id === currentLesson?.unitId ? scrollToCurrentLesson : undefined}
            style={styles.unit}
          >
            <UnitLessons unit={unit} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
