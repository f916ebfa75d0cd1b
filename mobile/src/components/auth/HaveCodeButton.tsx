import { useTexts } from '../../i18n';
import { type CodeChannel, useSentCodes } from '../../stores/sentCodes';
import { Button } from '../kit';

/** The way back to entering a code that was already sent. */
export function HaveCodeButton({ channel, onPress }: { channel: CodeChannel; onPress: () => void }) {
    const { auth } = useTexts();
    const waiting = useSentCodes((codes) => codes[channel]);
    const icon = channel === 'sms' ? 'chatbubble-ellipses-outline' : 'mail-outline';
    return waiting ? <Button variant="secondary" icon={icon} label={auth.haveCode} onPress={onPress} /> : null;
}
