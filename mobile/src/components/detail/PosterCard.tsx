import type { Poster } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { Avatar, Card, Icon, Pressable, Text } from '../kit';
import { StandingMark } from '../trust/StandingMark';

export function PosterCard({ poster }: { poster: Poster }) {
    const { common, listing } = useTexts();
    const language = useLanguage();
    const largeText = useLargeText();
    const navigation = useNavigation();
    const since = listing.memberSince(formatDate(poster.memberSince, language, 'month'));
    return (
        <Card flush>
            <Pressable
                accessibilityHint={listing.seePoster}
                onPress={() => navigation.navigate('Poster', { id: poster.id })}
                style={styles.row}
            >
                {!largeText && <Avatar name={poster.businessName} uri={poster.logoUrl} />}
                <View style={styles.words}>
                    <Text variant="bodyStrong">{poster.businessName}</Text>
                    <StandingMark poster={poster} />
                    <Text variant="small" color="muted">
                        {common.businessTypes[poster.businessType]}
                    </Text>
                    <Text variant="caption" color="muted">
                        {since}
                    </Text>
                </View>
                <Icon name="chevron-forward" size="sm" color="muted" />
            </Pressable>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.smd, padding: space.md },
    words: { flex: 1, gap: space.xxs },
});
