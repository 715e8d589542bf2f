import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
    <View style={styles.unit}>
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
    </View>
  );
}

export function CourseMapScreen(): ReactNode {
  const { language, pack, progress } = useCourse();
  const currentUnitId = findCurrentLesson(pack, progress)?.unitId;
  const finishedCount = pack.lessons.filter(({ id }) => isLessonFinished(progress, id)).length;
  return (
    <Screen
      title="Course map"
      subtitle={`${language.englishName} · ${finishedCount} of ${pack.lessons.length} lessons`}
      hasOwnScrolling
    >
      <FlashList
        data={pack.units}
        keyExtractor={(unit) => unit.id}
        initialScrollIndex={Math.max(
          0,
          pack.units.findIndex((unit) => unit.id === currentUnitId),
        )}
        renderItem={({ item }) => <UnitLessons unit={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
