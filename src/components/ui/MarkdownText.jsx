import { useMemo } from 'react';
import Markdown from 'react-native-markdown-display';
import { spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';

/** Renders bundled markdown. Text that the user typed is shown with AppText instead. */
export function MarkdownText({ children }) {
  const palette = usePalette();
  const markdownStyles = useMemo(
    () => ({
      body: { ...typography.body, color: palette.text, gap: spacing.sm },
      heading3: { ...typography.row, color: palette.primary, marginTop: spacing.sm },
      paragraph: { marginTop: 0, marginBottom: 0 },
      strong: { fontFamily: typography.label.fontFamily, fontWeight: 'normal' },
      bullet_list: { gap: spacing.xs },
      ordered_list: { gap: spacing.xs },
      bullet_list_icon: { marginLeft: 0 },
      ordered_list_icon: { marginLeft: 0 },
    }),
    [palette],
  );

  return <Markdown style={markdownStyles}>{children}</Markdown>;
}
