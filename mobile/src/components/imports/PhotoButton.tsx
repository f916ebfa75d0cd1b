import { previewOf } from '@mercado-textil/domain/listing/terms';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon, type IconName, Pressable } from '../kit';
import { Image } from '../kit/Image';

interface PhotoButtonProps {
    url: string;
    label: string;
    /** In its corner, to say what pressing does. */
    icon: IconName;
    onPress: () => void;
}

export function PhotoButton({ url, label, icon, onPress }: PhotoButtonProps) {
    const styles = useStyles();
    return (
        <Pressable aria-label={label} onPress={onPress} style={styles.photo}>
            <Image source={previewOf(url)} alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />
            <View style={styles.corner}>
                <Icon name={icon} size="sm" color="onBrand" />
            </View>
        </Pressable>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    photo: {
        width: size.touch + space.lg,
        aspectRatio: 1,
        borderRadius: radius.md,
        overflow: 'hidden',
        backgroundColor: colors.inset,
    },
    corner: {
        alignSelf: 'flex-end',
        margin: space.xs,
        padding: space.xxs,
        borderRadius: radius.pill,
        backgroundColor: colors.scrim,
    },
}));
