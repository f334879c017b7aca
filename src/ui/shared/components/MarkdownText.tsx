import Markdown, { type RenderRules, MarkdownIt } from 'react-native-markdown-display';
import { fonts, spacing, typography, useColor, useTheme, type ColorValue } from '../theme';
import { AppText } from './AppText';

// Only emphasis and lists are parsed. Links, images and HTML stay plain text, so a team or alert name cannot add them.
const parser = MarkdownIt('zero').enable(['emphasis', 'list', 'newline', 'escape']);

// The library's own outer Text has no limit on the system text size.
const rules: RenderRules = {
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
};

interface MarkdownTextProps {
  children: string;
  color?: ColorValue;
}

export function MarkdownText({ children, color = 'textSecondary' }: MarkdownTextProps) {
  const { colors } = useTheme();
  const style = {
    body: { ...typography.body, color: useColor(color), gap: spacing.md },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal', color: colors.text },
  } as const;
  return (
    <Markdown markdownit={parser} rules={rules} style={style}>
      {children}
    </Markdown>
  );
}
