import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { IconButton } from '../kit';
import { KEYBOARD_SCROLLABLE } from '../kit/keyboardScrollable';

export const DOCUMENT_HEIGHT = size.thumbnail * 2;
const ENLARGED_WIDTH = size.page * 1.5;

/** A private document, which no cache keeps. Enlarged, it scrolls, so that small print can be read. */
export function DocumentPicture({ uri, label }: { uri: string; label: string }) {
    const styles = useStyles();
    const texts = useTexts().trust.verification;
    const [enlarged, setEnlarged] = useState(false);
    const [aspectRatio, setAspectRatio] = useState(1);
    const picture = (
        <Image
            source={uri}
            alt={label}
            accessibilityLabel={label}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={enlarged ? { width: ENLARGED_WIDTH, aspectRatio } : styles.fitted}
        />
    );

    return (
        <View style={styles.frame}>
            {enlarged ? (
                <ScrollView horizontal {...KEYBOARD_SCROLLABLE}>
                    {picture}
                </ScrollView>
            ) : (
                picture
            )}
            <IconButton
                icon={enlarged ? 'contract-outline' : 'expand-outline'}
                label={enlarged ? texts.shrink : texts.enlarge}
                color="onBrand"
                fill="scrim"
                onPress={() => setEnlarged(!enlarged)}
                style={styles.toggle}
            />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    frame: {
        overflow: 'hidden',
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.inset,
    },
    fitted: { width: '100%', height: DOCUMENT_HEIGHT },
    toggle: { position: 'absolute', top: space.xs, right: space.xs },
}));
