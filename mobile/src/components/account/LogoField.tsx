import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { useLogoUpload } from '../../hooks/account/useLogoUpload';
import { useTexts } from '../../i18n';
import { ActionSheet, Avatar, Button, Field } from '../kit';
import { SettingsButton } from '../kit/SettingsButton';
import { PHOTO_SOURCES } from '../posting/photoSources';

interface LogoFieldProps {
    name: string;
    url: string | null;
    error?: string;
    upload: ReturnType<typeof useLogoUpload>;
    onRemove: () => void;
}

export function LogoField({ name, url, error, upload, onRemove }: LogoFieldProps) {
    const { account, common, posting } = useTexts();
    const words = account.profile;
    const [choosing, setChoosing] = useState(false);

    return (
        <Field optional label={words.logo} error={upload.problem ?? error}>
            <View style={styles.line}>
                <Avatar name={name} uri={upload.preview ?? url} size={size.touch + space.md} />
                <Button
                    compact
                    variant="secondary"
                    icon="camera-outline"
                    label={url ? words.changeLogo : words.addLogo}
                    loading={upload.busy}
                    onPress={() => setChoosing(true)}
                />
                {upload.retry && <Button compact variant="secondary" label={common.retry} onPress={upload.retry} />}
                {upload.denied && <SettingsButton />}
            </View>
            <ActionSheet
                visible={choosing}
                title={words.logo}
                onClose={() => setChoosing(false)}
                actions={[
                    ...PHOTO_SOURCES.map(({ source, icon }) => ({
                        icon,
                        label: posting.picker.sources[source],
                        onPress: () => upload.pick(source),
                    })),
                    url !== null && { icon: 'trash-outline', label: words.removeLogo, danger: true, onPress: onRemove },
                ]}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.smd },
});
