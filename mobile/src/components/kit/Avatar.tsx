import { View } from 'react-native';
import { border, radius, size as sizes, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Image } from './Image';
import { Text } from './Text';

const LINKING_WORD = /^(?:de|del|el|la|las|los|en|y|e)$/i;

const initials = (name: string) =>
    (name.match(/[\p{L}\p{N}]+/gu) ?? [])
        .filter((word, index) => index === 0 || !LINKING_WORD.test(word))
        .slice(0, 2)
        .map((word) => Array.from(word)[0])
        .join('')
        .toUpperCase();

/** A business's logo, or its initials. Its name is always written beside it, so screen readers skip it. */
export function Avatar({
    name,
    uri,
    size = sizes.touch,
}: {
    name?: string | null;
    uri?: string | null;
    size?: number;
}) {
    const styles = useStyles();
    const letters = initials(name ?? '');
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
            {uri ? (
                <Image source={uri} alt="" accessibilityLabel="" style={styles.fill} />
            ) : letters ? (
                <Text variant={size > sizes.control ? 'title' : 'bodyStrong'} color="brand" allowFontScaling={false}>
                    {letters}
                </Text>
            ) : (
                <Icon name="storefront-outline" color="brand" />
            )}
        </View>
    );
}

/** A business's large avatar in a gold ring, for the brand gradient. */
export function RingedAvatar(props: { name: string | null; uri: string | null }) {
    return (
        <View style={useStyles().goldRing}>
            <Avatar {...props} size={sizes.touch + space.md} />
        </View>
    );
}

/** The app's spool in its gold ring. */
export function Logo({ size = sizes.touch * 2 }: { size?: number }) {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.disc, styles.ring, { width: size, height: size }]}>
            <Image source={require('../../../assets/logo.png')} alt="" accessibilityLabel="" style={styles.spool} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    disc: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.pill,
        backgroundColor: colors.brandTint,
    },
    fill: { width: '100%', height: '100%' },
    ring: { borderWidth: border.strong, borderColor: colors.gold, backgroundColor: colors.brandFill },
    goldRing: { borderRadius: radius.pill, borderWidth: border.strong, borderColor: colors.gold },
    spool: { width: '72%', height: '72%' },
}));
