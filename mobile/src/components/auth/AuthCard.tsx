import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, shadow, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../kit';

export function AuthCard({ title, intro, children }: { title: string; intro?: string; children: ReactNode }) {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            <View style={styles.strip} />
            <View style={styles.content}>
                <View style={styles.words}>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {intro ? <Text color="secondary">{intro}</Text> : null}
                </View>
                {children}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { overflow: 'hidden', borderRadius: radius.xl, backgroundColor: colors.surface, boxShadow: shadow.raised },
    strip: { height: space.xs, backgroundColor: colors.gold },
    content: { gap: space.md, padding: space.lg },
    words: { gap: space.xs },
}));
