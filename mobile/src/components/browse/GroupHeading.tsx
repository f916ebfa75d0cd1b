import type { ResultGroup, SearchResult } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { Text } from '../kit';

interface GroupHeadingProps {
    /** From here on come the matches that `perSeller` moved to the end. */
    heldBack: boolean;
    group: ResultGroup;
}

function GroupHeading({ heldBack, group }: GroupHeadingProps) {
    const { groups } = useTexts().browse;
    const [title, subtitle] = [heldBack && groups.heldBack, group !== 'main' && groups[group]].filter(Boolean);
    return (
        <View style={styles.heading}>
            <Text role="heading" variant="heading">
                {title}
            </Text>
            {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
        </View>
    );
}

/** The heading above a result that starts a group. The thing that was searched for comes first, and needs none. */
export function groupHeading({ group = 'main', heldBack }: SearchResult, previous: SearchResult | undefined) {
    const startsHeldBack = Boolean(heldBack && !previous?.heldBack);
    if (!startsHeldBack && (group === 'main' || group === previous?.group)) return undefined;
    return <GroupHeading heldBack={startsHeldBack} group={group} />;
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.smd } });
