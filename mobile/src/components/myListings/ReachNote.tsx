import type { Kind, Reach } from '@mercado-textil/domain';
import type { StyleProp, TextStyle } from 'react-native';
import { useTexts } from '../../i18n';
import { Text } from '../kit';

/** How many members were told of an own listing. */
export function ReachNote({ reach, kind, style }: { reach?: Reach; kind: Kind; style?: StyleProp<TextStyle> }) {
    const { told } = useTexts().matching;
    if (!reach?.told) return null;
    return (
        <Text variant="label" style={style}>
            {told[kind](reach.told)}
        </Text>
    );
}
