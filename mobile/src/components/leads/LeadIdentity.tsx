import type { Lead } from '@mercado-textil/domain';
import { formatPlace } from '@mercado-textil/domain/states';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { useTexts } from '../../i18n';
import { Avatar, Icon, Pressable, Text } from '../kit';
import { StandingMark } from '../trust/StandingMark';

/** Who a lead is. It opens their page, where they can be reported or blocked. */
export function LeadIdentity({ lead, narrow }: { lead: Lead; narrow?: boolean }) {
    const { common } = useTexts();
    const navigation = useNavigation();
    const roomy = !useLargeText() && !narrow;
    const place = formatPlace(lead);
    return (
        <Pressable onPress={() => navigation.navigate('Poster', { id: lead.userId })} style={styles.row}>
            {roomy && <Avatar name={lead.businessName} uri={lead.logoUrl} />}
            <View style={styles.words}>
                <Text variant="bodyStrong">{lead.businessName}</Text>
                <Text variant="small" color="muted">
                    {narrow ? place : `${common.businessTypes[lead.businessType]} · ${place}`}
                </Text>
                <StandingMark poster={lead} />
            </View>
            {roomy && <Icon name="chevron-forward" size="sm" color="muted" />}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.smd, minHeight: size.touch },
    words: { flex: 1, gap: space.xxs },
});
