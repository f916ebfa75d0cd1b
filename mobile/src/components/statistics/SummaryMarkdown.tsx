import { Text, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { space } from '../../constants/theme';
import { font } from '../../constants/typography';
import { makeStyles } from '../../hooks/useTheme';

const SYNTAX = ['heading', 'list', 'hr', 'emphasis', 'escape', 'entity', 'newline', 'link', 'image'];
const parser = MarkdownIt('zero').enable(SYNTAX);

const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
const forHeadings = <Value,>(value: Value) => Object.fromEntries(HEADINGS.map((name) => [name, value]));

const wordsOnly: RenderFunction = (node, children) => <Text key={node.key}>{children}</Text>;
const heading: RenderFunction = (node, children) => (
    <View key={node.key} accessible role="heading">
        {children}
    </View>
);

/** A model may write anything, so a link is only its words and an image is left out. */
const RULES: RenderRules = { link: wordsOnly, blocklink: wordsOnly, image: () => null, ...forHeadings(heading) };

export function SummaryMarkdown({ markdown }: { markdown: string }) {
    return (
        <Markdown markdownit={parser} rules={RULES} style={useStyles()}>
            {markdown}
        </Markdown>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    ...forHeadings(font('heading')),
    body: { ...font('body'), color: colors.text, gap: space.smd },
    strong: { ...font('bodyStrong'), fontWeight: 'normal' },
    paragraph: { marginTop: 0, marginBottom: 0 },
    list_item: { marginBottom: space.sm },
    bullet_list_icon: { marginLeft: 0, color: colors.brand },
    ordered_list_icon: { ...font('bodyStrong'), marginLeft: 0, color: colors.brand },
    hr: { backgroundColor: colors.hairline },
}));
