import { StyleSheet, View } from 'react-native';
import { Card, QueryView, Screen, Text } from '../components/kit';
import { space } from '../constants/theme';
import { useServerInfo } from '../hooks/useServerInfo';
import { useLanguage, useTexts } from '../i18n';
import { legal as en } from '../i18n/en/legal';
import { legal as es } from '../i18n/es/legal';
import type { ScreenProps } from '../services/navigation/types';

export default function LegalScreen({ route }: ScreenProps<'Legal'>) {
    // A link may name a page that does not exist.
    const page = route.params.page === 'privacy' ? 'privacy' : 'terms';
    const legal = { es, en }[useLanguage()];
    const { account } = useTexts();
    const info = useServerInfo();

    return (
        <Screen title={account.legal[page]}>
            {Object.entries(legal[page]).map(([heading, words]) => (
                <View key={heading} style={styles.section}>
                    <Text role="heading" variant="heading">
                        {heading}
                    </Text>
                    <Text color="secondary">{words}</Text>
                </View>
            ))}
            <Card>
                <Text role="heading" variant="heading">
                    {legal.operator}
                </Text>
                <QueryView query={info}>
                    {({ operator: { name, address, email } }) => (
                        <Text selectable color="secondary">
                            {[name, address, email].filter(Boolean).join('\n') || legal.operatorMissing}
                        </Text>
                    )}
                </QueryView>
            </Card>
        </Screen>
    );
}

const styles = StyleSheet.create({ section: { gap: space.xs, paddingBottom: space.sm } });
