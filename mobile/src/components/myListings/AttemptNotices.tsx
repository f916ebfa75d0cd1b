import { View } from 'react-native';
import { useAttemptNotices } from '../../hooks/myListings/useAttemptNotices';
import { useTexts } from '../../i18n';
import { type Attempt, forgetAttempt } from '../../stores/attempts';
import { Chip, ChipRow, TipBox } from '../kit';

const LOOKS = {
    unknown: { tone: 'warning', icon: 'time-outline' },
    applied: { tone: 'success', icon: 'checkmark-circle-outline' },
    lost: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** What became of a write that got no reply. It stays until it is dismissed. */
export function AttemptNotice({ attempt }: { attempt: Attempt }) {
    const words = useTexts().myListings.attempts;
    const { key, kind, title, quantity = '' } = attempt;
    const outcome = attempt.outcome === 'sending' ? 'unknown' : attempt.outcome;
    return (
        <View role="status" aria-live="polite">
            <TipBox {...LOOKS[outcome]} message={words[kind][outcome](title, quantity)}>
                {outcome !== 'unknown' && (
                    <ChipRow>
                        <Chip label={words.dismiss} onPress={() => forgetAttempt(key)} />
                    </ChipRow>
                )}
            </TipBox>
        </View>
    );
}

/** Those of the member's notices that concern this place, or all of them. */
export function AttemptNotices({ about = () => true }: { about?: (attempt: Attempt) => boolean }) {
    return useAttemptNotices(about).map((attempt) => <AttemptNotice key={attempt.key} attempt={attempt} />);
}
