import { api } from '@mercado-textil/domain/api';
import { useForm } from '../../hooks/useForm';
import { useTexts } from '../../i18n';
import { Button, Dialog, ErrorBox, TextField } from '../kit';

interface DigestCodeDialogProps {
    address: string;
    onConfirm: (code?: string) => Promise<void>;
    onClose: () => void;
}

export function DigestCodeDialog({ address, onConfirm, onClose }: DigestCodeDialogProps) {
    const { auth, common, notifications } = useTexts();
    const words = notifications.digest;
    const form = useForm(api.setDigest.body, { enabled: true, code: '' });
    const send = () => form.submit(({ code }) => onConfirm(code));
    return (
        <Dialog visible title={words.confirmTitle} message={words.confirmMessage(address)} onClose={onClose}>
            <TextField
                label={auth.code.label}
                autoFocus
                autoComplete="one-time-code"
                inputMode="numeric"
                onSubmitEditing={send}
                {...form.field('code')}
            />
            <ErrorBox message={form.problem} />
            <Button label={words.turnOn} loading={form.busy} onPress={send} />
            <Button variant="ghost" label={common.cancel} onPress={onClose} />
        </Dialog>
    );
}
