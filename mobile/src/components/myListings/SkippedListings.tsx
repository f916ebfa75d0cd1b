import type { BulkResult } from '@mercado-textil/domain';
import { View } from 'react-native';
import { useTexts } from '../../i18n';
import { Text, TipBox } from '../kit';

const SHOWN = 5;

/** The listings that a bulk change leaves out, each with its cause. */
export function SkippedListings({ result: { skipped, problems } }: { result: BulkResult }) {
    const words = useTexts().myListings.bulk;
    if (skipped === 0) return null;
    return (
        <TipBox tone="warning" icon="alert-circle-outline" message={words.skipped(skipped)}>
            {problems.slice(0, SHOWN).map(({ id, title, message }) => (
                <View key={id}>
                    <Text variant="label">{title}</Text>
                    <Text variant="small">{message}</Text>
                </View>
            ))}
            {skipped > SHOWN && <Text variant="small">{words.andMore(skipped - SHOWN)}</Text>}
        </TipBox>
    );
}
