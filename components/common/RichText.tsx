import { use, type ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { FontFamilyContext } from '@/hooks/use-typeface';
import { isolateRightToLeftRuns } from '@/utils/text-direction';

import { bindPunctuation } from './bind-punctuation';
import { Label, type LabelProps } from './Label';

/** English that quotes the target language between *asterisks*. Nothing else in it is markup. */
export function RichText({
  children,
  ...labelProps
}: LabelProps & { children: string }): ReactNode {
  const fontFamily = use(FontFamilyContext);
  const quoteStyle: TextStyle = fontFamily ? { fontFamily } : { fontWeight: '600' };
  return (
    <Label {...labelProps}>
      {isolateRightToLeftRuns(bindPunctuation(children))
        .split(/\*+([^*]+)\*+/)
        .map((text, index) =>
          index % 2 === 0 ? (
            text
          ) : (
            <Text key={index} style={quoteStyle}>
              {text}
            </Text>
          ),
        )}
    </Label>
  );
}
