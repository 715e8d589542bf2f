import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingScreen, MessageScreen, NotFoundScreen } from '@/components/common/MessageScreen';
import { createUnlockAction } from '@/components/languages/unlock-action';
import { findLanguage } from '@/content/languages';
import { LanguageStoresContext, useLoadedLanguage } from '@/hooks/use-course';
import { usePreference } from '@/hooks/use-preference';
import { useOwnership } from '@/hooks/use-purchases';
import { FontFamilyContext, useLoadedFontFamily } from '@/hooks/use-typeface';
import { isUnlocked } from '@/rules/access';
import type { Language } from '@/types/language';

interface Props {
  /** The screen's title, shown while the course loads or when it cannot be opened. */
  title: string;
  /** The default is the active language. */
  languageCode?: string;
  /** For screens that have something to show of a locked language. */
  allowsPreview?: boolean;
  children: ReactNode;
}

export function LockedLanguageScreen({
  title,
  language,
}: {
  title: string;
  language: Language;
}): ReactNode {
  return (
    <MessageScreen
      screenTitle={title}
      icon="lock-outline"
      title={`${language.englishName} is locked`}
      message={`The first lesson is free. One payment unlocks the whole ${language.englishName} course, for good.`}
      action={createUnlockAction(language)}
    />
  );
}

function CourseLoader({ title, language, children }: Props & { language: Language }): ReactNode {
  const { value: stores, retry } = useLoadedLanguage(language.code);
  const fontFamily = useLoadedFontFamily(language);
  if (!stores) return <LoadingScreen title={title} retry={retry} />;
  return (
    <LanguageStoresContext value={stores}>
      <FontFamilyContext value={fontFamily}>{children}</FontFamilyContext>
    </LanguageStoresContext>
  );
}

/** Applies the access rule, then loads a language's pack, progress and typeface for its children. */
export function CourseGate({ title, languageCode, allowsPreview, children }: Props): ReactNode {
  const [activeCode] = usePreference('activeLanguageCode');
  const ownership = useOwnership();
  const code = languageCode ?? activeCode;
  if (code === null) {
    return (
      <MessageScreen
        screenTitle={title}
        icon="translate"
        title="Choose a language first"
        action={{ label: 'See the languages', onPress: () => router.navigate('/languages') }}
      />
    );
  }
  const language = findLanguage(code);
  if (!language) return <NotFoundScreen subject="page" />;
  if (!allowsPreview && !isUnlocked(language, ownership))
    return <LockedLanguageScreen title={title} language={language} />;
  return (
    <CourseLoader key={code} title={title} language={language}>
      {children}
    </CourseLoader>
  );
}
