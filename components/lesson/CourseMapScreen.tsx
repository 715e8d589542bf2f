import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { LevelChips } from '@/components/common/LevelChips';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/theme';
import { useCourse } from '@/hooks/use-course';
import { findCurrentLesson, isLessonFinished } from '@/rules/course-progress';
import type { Level } from '@/types/language';
import type { Lesson } from '@/types/pack';

import { LevelUnits } from './LevelUnits';

function CourseMap({ currentLesson }: { currentLesson: Lesson | undefined }): ReactNode {
  const [level, setLevel] = useState<Level>(currentLesson?.level ?? 'A1');
  return (
    <>
      <View style={styles.levels}>
        <LevelChips selectedLevel={level} onSelect={setLevel} />
      </View>
      <Divider />
      <LevelUnits key={level} level={level} currentLesson={currentLesson} />
    </>
  );
}

export function CourseMapScreen(): ReactNode {
  const { language, pack, progress } = useCourse();
  const currentLesson = findCurrentLesson(pack, progress);
  const finishedCount = pack.lessons.filter(({ id }) => isLessonFinished(progress, id)).length;
  return (
    <Screen
      title="Course map"
      subtitle={`${language.englishName} · ${finishedCount} of ${pack.lessons.length} lessons`}
      hasOwnScrolling
    >
      {/* The key moves the map on when the learner finishes a level's last lesson. */}
      <CourseMap key={currentLesson?.level} currentLesson={currentLesson} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
